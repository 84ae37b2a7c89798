import { useEffect, useRef } from "react";
import { announce } from "@/services/device/announce";

// Speaks the text each time it changes.
export function useAnnouncement(text: string): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current) announce(text);
    spoken.current = text;
  }, [text]);
}
