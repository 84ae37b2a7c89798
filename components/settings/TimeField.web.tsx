import type { CSSProperties } from "react";
import { textSize } from "@/constants/textSize";
import { BUTTON_RADIUS, TARGET } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";
import type { TimeFieldProps } from "./TimeField";

// The field keeps its own text, since a half-typed time has no value yet.
export default function TimeField({ label, time, onChange }: TimeFieldProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value ||= time)}
      style={useStyle()}
    />
  );
}

const useStyle = themed((colors): CSSProperties => ({
  boxSizing: "border-box",
  minHeight: TARGET,
  padding: "0 12px",
  border: `1px solid ${colors.hairline}`,
  borderRadius: BUTTON_RADIUS,
  background: colors.raised,
  color: colors.text,
  fontFamily: "system-ui",
  fontSize: textSize(16),
}));
