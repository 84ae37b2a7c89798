export const SHEET_SHORT_SIDE = 1000;
export const SHEET_LONG_SIDE = 1414;
export const SHEET_MAX_HEIGHT = 1_000_000;
export const RULE_SPACING = 40;

// The sheet is A4.
export const UNITS_PER_POINT = 1.68;

// Captured values are whole numbers of these steps, so storing them loses nothing.
export const STEPS_PER_UNIT = 20;
export const PRESSURE_STEPS = 100;
