// Generated cursive for tests, benchmarks and screenshots.
import { seededRandom } from "./random";

// Each letter is x,y pairs in tenths of the x-height, y upward from the baseline.
const LETTERS = {
  a: "3,8 7,10 3,9 1,4 3,0 6,3 8,10 7,3 9,0",
  b: "4,10 6,19 4,21 2,14 2,3 4,0 7,3 7,9 6,9 10,7",
  c: "3,8 7,9 5,10 2,7 1,2 4,0 7,1",
  d: "3,8 7,10 3,9 1,4 3,0 6,3 9,21 7,4 9,0",
  e: "1,3 5,6 6,9 4,10 2,6 2,1 5,0",
  f: "4,10 6,19 4,21 2,12 1,-8 3,-9 4,-4 2,1 6,1",
  g: "3,8 7,10 3,9 1,4 3,0 6,3 8,10 6,-6 3,-10 2,-7 8,0",
  h: "4,10 6,19 4,21 2,13 1,0 3,6 7,10 8,7 8,2 10,0",
  i: "2,6 3,10 2,3 4,0",
  k: "4,10 6,19 4,21 2,13 1,0 3,7 7,9 6,6 3,5 6,3 9,0",
  l: "4,10 6,19 4,21 2,14 2,3 5,0",
  m: "2,10 3,7 2,0 4,7 7,10 8,7 7,0 9,7 12,10 13,7 12,2 14,0",
  n: "2,10 3,7 2,0 4,7 7,10 8,7 8,2 10,0",
  o: "2,7 5,10 2,8 1,3 3,0 6,2 7,7 5,10 6,7 10,7",
  p: "3,10 1,-10 2,3 6,10 8,7 7,2 4,0 9,0",
  r: "2,7 3,11 3,9 7,9 6,3 8,0",
  s: "2,6 4,11 6,4 5,1 1,1 4,0 7,1",
  t: "2,8 4,18 3,11 0,11 7,12 3,11 2,3 5,0",
  u: "2,10 1,3 3,0 6,3 8,10 7,3 9,0",
  v: "2,10 3,3 4,0 7,6 7,10 7,8 10,7",
  w: "2,10 1,3 3,0 6,4 7,9 7,2 9,0 12,5 12,10 12,8 15,7",
  y: "2,10 1,3 3,0 6,3 8,10 6,-6 3,-10 2,-7 8,0",
};

const PROSE =
  "walked down to the river before breakfast and the mist was still on the water  a heron stood by the old bridge for so long that i forgot the cold  later i baked bread and wrote to my sister  a slow good day and one to keep";

function wordGuide(word, random) {
  const guide = [];
  const dots = [];
  let left = 0;
  for (const letter of word) {
    const spots = LETTERS[letter]
      .split(" ")
      .map((at) => at.split(",").map(Number));
    for (const [x, y] of spots) {
      guide.push([left + x + y * 0.2 + random() * 0.7, y + random() * 0.7]);
    }
    if (letter === "i") dots.push([left + 6, 15]);
    left += spots.at(-1)[0] + 2;
  }
  return { guide, dots, width: left };
}

function spline(a, b, c, d, t) {
  const bend = 2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a);
  return b + 0.5 * t * (c - a + t * bend);
}

function toSamples(guide, samplesPerStep) {
  const at = (index) => guide[Math.min(Math.max(index, 0), guide.length - 1)];
  const count = (guide.length - 1) * samplesPerStep + 1;
  return Array.from({ length: count }, (_, index) => {
    const step = Math.floor(index / samplesPerStep);
    const t = index / samplesPerStep - step;
    const [a, b, c, d] = [-1, 0, 1, 2].map((offset) => at(step + offset));
    const fall = Math.tanh((c[1] - b[1]) / 8);
    const ease = Math.min(1, (index + 1) / 6, (count - index) / 6);
    return {
      x: spline(a[0], b[0], c[0], d[0], t),
      y: spline(a[1], b[1], c[1], d[1], t),
      p: ease * (0.4 + 0.2 * fall * Math.sin(Math.PI * t)),
      t: index * 8,
    };
  });
}

// One list of pen samples, in page units, for each word and each dot.
export function writeWords({
  text = PROSE,
  seed = 1,
  size = 1.9,
  lineHeight = 80,
  top = 120,
  samplesPerStep = 4,
} = {}) {
  const random = seededRandom(seed);
  const strokes = [];
  let x = 60;
  let y = top;
  for (const word of text.split(" ")) {
    const { guide, dots, width } = wordGuide(word, random);
    if (!word || x + width * size > 950) {
      x = 60;
      y += lineHeight;
    }
    if (!word) continue;
    const place = ([dx, dy]) => [x + dx * size, y - dy * size];
    strokes.push(toSamples(guide.map(place), samplesPerStep));
    strokes.push(...dots.map(place).map((at) => line(at, at, 1)));
    x += (width + 9) * size;
  }
  return strokes;
}

// A full sheet of small cursive: about 55,000 samples.
export function writeDensePage(seed = 1) {
  const text = Array(12).fill(PROSE.replaceAll("  ", " ")).join(" ");
  const options = { size: 2, lineHeight: 76, top: 70, samplesPerStep: 11 };
  return writeWords({ text, seed, ...options }).filter(([{ y }]) => y < 1380);
}

export function line(from, to, count = 8, p = 0.5) {
  return Array.from({ length: count }, (_, index) => {
    const share = index / Math.max(count - 1, 1);
    const x = from[0] + (to[0] - from[0]) * share;
    return { x, y: from[1] + (to[1] - from[1]) * share, p, t: index * 8 };
  });
}

export function circle([x, y], radius, count = 33) {
  return Array.from({ length: count }, (_, index) => {
    const angle = (index / (count - 1)) * 2 * Math.PI;
    const at = {
      x: x + radius * Math.cos(angle),
      y: y + radius * Math.sin(angle),
    };
    return { ...at, p: 0.5, t: index * 8 };
  });
}
