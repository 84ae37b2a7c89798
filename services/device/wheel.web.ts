import type { WheelTarget } from "./wheel";

const ZOOM_PER_PIXEL = 0.005;

// A trackpad's pinch arrives as a wheel with the control key.
export function watchWheel(view: HTMLElement, target: WheelTarget): () => void {
  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const at = { x: event.offsetX, y: event.offsetY };
    if (event.ctrlKey) {
      target.wheel(
        at,
        { x: 0, y: 0 },
        Math.exp(-event.deltaY * ZOOM_PER_PIXEL),
      );
    } else {
      target.wheel(at, { x: -event.deltaX, y: -event.deltaY }, 1);
    }
  }
  view.addEventListener("wheel", handleWheel, { passive: false });
  return () => view.removeEventListener("wheel", handleWheel);
}
