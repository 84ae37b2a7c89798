// Follows the browser's text size.
export function textSize(points: number): string {
  return `${points / 16}rem`;
}
