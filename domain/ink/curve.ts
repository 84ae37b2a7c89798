import { distance } from "@/domain/geometry";
import type { Ink, Nib, Point } from "@/types/entry";
import type { Box, Position } from "@/types/geometry";
import { UNITS_PER_POINT } from "./units";

const ERASER_MULTIPLE = 8;
const LIGHTEST_WIDTH_SHARE = 0.45;
const WIDTH_SHARE_PER_PRESSURE = 1.1;

// The nib's footprint at one spot of the centre line.
export interface Disc extends Position {
  radius: number;
}

// A run of a stroke's points, by their first and last index.
export interface Span {
  ink: Ink;
  from: number;
  to: number;
}

export function wholeSpan(ink: Ink): Span {
  return { ink, from: 0, to: ink.points.length - 1 };
}

export function nibRadius({ tool, width }: Nib, pressure: number): number {
  const share =
    tool === "eraser"
      ? ERASER_MULTIPLE
      : LIGHTEST_WIDTH_SHARE + WIDTH_SHARE_PER_PRESSURE * pressure;
  return (width * UNITS_PER_POINT * share) / 2;
}

// The Bézier handle leaving `at` for `next`: centripetal Catmull-Rom, capped so that a segment bulges at most an eighth of its length.
function handleAt(before: Point, at: Point, next: Point): Position {
  const dx = next.x - at.x;
  const dy = next.y - at.y;
  const behind = distance(before, at);
  if (behind === 0) return { x: dx / 3, y: dy / 3 };
  const ahead = distance(at, next);
  const weight = Math.min(1 / (1 + Math.sqrt(ahead / behind)), 0.5) / 3;
  const stretch = ahead / behind;
  return {
    x: (dx + (at.x - before.x) * stretch) * weight,
    y: (dy + (at.y - before.y) * stretch) * weight,
  };
}

// How far a handle points to one side of the chord from `start` to `end`.
function sideways(handle: Position, start: Point, end: Point): number {
  const cross = handle.x * (end.y - start.y) - handle.y * (end.x - start.x);
  return cross / distance(start, end);
}

// The furthest that a segment can stray from its chord, whichever point comes after it.
export function greatestBulge(before: Point, start: Point, end: Point): number {
  const out = sideways(handleAt(before, start, end), start, end);
  return (4 / 9) * (Math.abs(out) + distance(start, end) / 6);
}

function traceSegment(
  discs: Disc[],
  ink: Ink,
  index: number,
  tolerance: number,
): void {
  const { points } = ink;
  const start = points[index];
  const end = points[index + 1];
  const startRadius = nibRadius(ink, start.p);
  const endRadius = nibRadius(ink, end.p);
  if (start.x === end.x && start.y === end.y) {
    const last = discs[discs.length - 1];
    last.radius = Math.max(last.radius, endRadius);
    return;
  }

  const out = handleAt(points[Math.max(index - 1, 0)], start, end);
  const after = points[Math.min(index + 2, points.length - 1)];
  const back = handleAt(after, end, start);
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const outSide = sideways(out, start, end);
  const backSide = sideways(back, start, end);
  const bend = Math.max(
    Math.abs(backSide - 2 * outSide),
    Math.abs(outSide - 2 * backSide),
  );
  const steps = Math.ceil(Math.sqrt((0.75 * bend) / tolerance));

  for (let step = 1; step < steps; step++) {
    const t = step / steps;
    const outWeight = 3 * (1 - t) * (1 - t) * t;
    const backWeight = 3 * (1 - t) * t * t;
    const endWeight = backWeight + t * t * t;
    discs.push({
      x: start.x + out.x * outWeight + back.x * backWeight + dx * endWeight,
      y: start.y + out.y * outWeight + back.y * backWeight + dy * endWeight,
      radius: startRadius + (endRadius - startRadius) * t,
    });
  }
  discs.push({ x: end.x, y: end.y, radius: endRadius });
}

// The smooth line through a span's points, as straight steps that stray from it by at most `tolerance` units.
export function traceCentreLine(
  { ink, from, to }: Span,
  tolerance: number,
): Disc[] {
  const { x, y, p } = ink.points[from];
  const discs = [{ x, y, radius: nibRadius(ink, p) }];
  for (let index = from; index < to; index++) {
    traceSegment(discs, ink, index, tolerance);
  }
  return discs;
}

// A box that holds all of a span's ink, found without tracing it.
export function boxAround({ ink, from, to }: Span): Box {
  const { points } = ink;
  let { x: left, y: top } = points[from];
  let right = left;
  let bottom = top;
  let longestStep = 0;
  for (let index = from + 1; index <= to; index++) {
    const { x, y } = points[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    const step = distance(points[index - 1], points[index]);
    if (step > longestStep) longestStep = step;
  }
  const margin = nibRadius(ink, 1) + longestStep / 8;
  return {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
}
