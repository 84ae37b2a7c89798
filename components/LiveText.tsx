import { useAnnouncement } from "@/hooks/useAnnouncement";
import Type, { type TypeProps } from "./Type";

interface LiveTextProps extends TypeProps {
  children: string;
}

// Text whose changes a screen reader speaks. Keep it mounted, empty if need be.
export default function LiveText(props: LiveTextProps) {
  useAnnouncement(props.children);
  return <Type accessibilityLiveRegion="polite" {...props} />;
}
