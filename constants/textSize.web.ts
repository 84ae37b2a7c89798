// Follows the browser's text size.
export function textSize(points: number): string {
  return `${points / 16}rem`;
}

// For text in a seventh of the screen's width.
export function dayTextSize(points: number): string {
  return `min(${textSize(points)}, 6.5vw)`;
}
