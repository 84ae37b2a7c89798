// Tablets scale text by themselves.
export function textSize(points: number): number {
  return points;
}
