import { cellsUnder, distance, distanceToSegment } from "@/domain/geometry";
import type { Ink } from "@/types/entry";
import type { Position } from "@/types/geometry";
import { type Disc, traceCentreLine, wholeSpan } from "./curve";

const TRACE_TOLERANCE = 0.05;
const PROBE_SPACING = 0.4;
const CELL_SIZE = 32;

interface Sweep {
  from: Disc;
  to: Disc;
}

// Eraser sweeps, filed under the grid cells that they touch.
type SweepGrid = Map<number, Sweep[]>;

function cellKey(column: number, row: number): number {
  return row * 1024 + column;
}

// The stroke's centre line in steps no longer than `spacing`.
function walk(ink: Ink, spacing: number): Disc[] {
  return traceCentreLine(wholeSpan(ink), TRACE_TOLERANCE).flatMap(
    (to, index, discs) => {
      const from = discs[Math.max(index - 1, 0)];
      const count = Math.max(Math.ceil(distance(from, to) / spacing), 1);
      return Array.from({ length: count }, (_, step) => {
        const share = (step + 1) / count;
        return {
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
          radius: from.radius + (to.radius - from.radius) * share,
        };
      });
    },
  );
}

function addSweeps(grid: SweepGrid, eraser: Ink): void {
  walk(eraser, CELL_SIZE).forEach((to, index, discs) => {
    const from = discs[Math.max(index - 1, 0)];
    const box = {
      left: Math.min(from.x, to.x) - to.radius,
      top: Math.min(from.y, to.y) - to.radius,
      right: Math.max(from.x, to.x) + to.radius,
      bottom: Math.max(from.y, to.y) + to.radius,
    };
    for (const cell of cellsUnder(box, CELL_SIZE)) {
      const key = cellKey(cell.x, cell.y);
      const sweeps = grid.get(key) ?? [];
      sweeps.push({ from, to });
      grid.set(key, sweeps);
    }
  });
}

function isInsideOneSweep(
  grid: SweepGrid,
  at: Position,
  radius: number,
): boolean {
  const sweeps = grid.get(
    cellKey(Math.floor(at.x / CELL_SIZE), Math.floor(at.y / CELL_SIZE)),
  );
  return !!sweeps?.some(
    ({ from, to }) => distanceToSegment(at, from, to) + radius <= to.radius,
  );
}

function isErased(grid: SweepGrid, disc: Disc): boolean {
  if (isInsideOneSweep(grid, disc, disc.radius)) return true;
  // Neighbouring sweeps may cover it between them.
  const reach = Math.floor(disc.radius / PROBE_SPACING);
  for (let row = -reach; row <= reach; row++) {
    for (let column = -reach; column <= reach; column++) {
      const probe = {
        x: disc.x + column * PROBE_SPACING,
        y: disc.y + row * PROBE_SPACING,
      };
      const isInked = distance(probe, disc) <= disc.radius;
      if (isInked && !isInsideOneSweep(grid, probe, 0)) return false;
    }
  }
  return true;
}

// Whether any pen ink has escaped the erasers that came after it.
export function isAnyInkVisible(strokes: readonly Ink[]): boolean {
  const grid: SweepGrid = new Map();
  for (let index = strokes.length - 1; index >= 0; index--) {
    const ink = strokes[index];
    if (ink.tool === "eraser") {
      addSweeps(grid, ink);
    } else if (
      grid.size === 0 ||
      !walk(ink, PROBE_SPACING).every((disc) => isErased(grid, disc))
    ) {
      return true;
    }
  }
  return false;
}
