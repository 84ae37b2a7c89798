// Tablets scale text by themselves.
export function textSize(points: number): number {
  return points;
}

// For text in a seventh of the screen's width, which tablets shrink to fit.
export const dayTextSize = textSize;
