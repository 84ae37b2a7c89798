import RecentsShield from "@/modules/recents-shield";

// Android takes its app switcher picture before JavaScript can cover the page. Elsewhere the cover is enough.
export function setRecentsHidden(isHidden: boolean): void {
  RecentsShield?.setHidden(isHidden);
}
