// Draws every icon and the splash image from assets/icon.svg.
import { readFileSync } from "node:fs";
import sharp from "sharp";

const icon = readFileSync("assets/icon.svg", "utf8");
const glyph = icon.replace(/<rect id="ground".*\/>/, "");

const drawings = {
  icon: [icon, 1024],
  splash: [icon.replace('id="ground"', 'rx="228"'), 512],
  // Android's masks keep only the middle two thirds.
  glyph: [glyph.replace("0 0 1024 1024", "-224 -224 1472 1472"), 1024],
  notification: [glyph.replace("0 0 1024 1024", "160 160 704 704"), 96],
};

for (const [name, [svg, size]] of Object.entries(drawings)) {
  await sharp(Buffer.from(svg)).resize(size).png().toFile(`assets/${name}.png`);
}
