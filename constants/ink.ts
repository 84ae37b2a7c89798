export const INK_COLORS = { black: "#000000", blue: "#1746c4" } as const;

// In points.
export const INK_WIDTHS = { thin: 1, medium: 2, thick: 4 } as const;
