import type { Ink, Stroke } from "@/types/entry";
import { isAnyInkVisible } from "./visibility";

export interface History {
  // Every stroke that undo can reach, also those of pages since erased to nothing.
  done: readonly Stroke[];
  undone: readonly Stroke[];
  // The strokes of the page as it stands: none when no ink is visible.
  strokes: readonly Stroke[];
}

// A page begins at the latest stroke numbered 0.
function toHistory(
  done: readonly Stroke[],
  undone: readonly Stroke[],
): History {
  const count = (done.at(-1)?.seq ?? -1) + 1;
  const strokes = count === done.length ? done : done.slice(-count);
  return { done, undone, strokes: isAnyInkVisible(strokes) ? strokes : [] };
}

export function startHistory(strokes: readonly Stroke[]): History {
  return { done: strokes, undone: [], strokes };
}

export function withInk(history: History, ink: Ink): History {
  const seq = history.strokes.length;
  if (seq === 0 && ink.tool === "eraser") return history;
  return toHistory(history.done.concat({ ...ink, seq }), []);
}

export function withUndo(history: History): History {
  const { done, undone } = history;
  if (done.length === 0) return history;
  return toHistory(done.slice(0, -1), undone.concat(done.slice(-1)));
}

export function withRedo(history: History): History {
  const { done, undone } = history;
  if (undone.length === 0) return history;
  return toHistory(done.concat(undone.slice(-1)), undone.slice(0, -1));
}

// The strokes that follow `base`, or null when some of `base` is gone.
export function strokesAfter(
  base: readonly Stroke[],
  strokes: readonly Stroke[],
): Stroke[] | null {
  const isKept = base.every((stroke, index) => stroke === strokes[index]);
  return isKept ? strokes.slice(base.length) : null;
}
