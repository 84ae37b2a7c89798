import type { SkPicture } from "@shopify/react-native-skia";

export function showPicture(
  view: { setPicture(picture: SkPicture): void },
  picture: SkPicture,
): void {
  view.setPicture(picture);
}
