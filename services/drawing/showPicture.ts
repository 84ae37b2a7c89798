import type {
  ISkiaViewApi,
  SkiaPictureView,
  SkPicture,
} from "@shopify/react-native-skia";

declare const SkiaViewApi: ISkiaViewApi;

// What the view does with its `picture` prop, without a React render.
export function showPicture(view: SkiaPictureView, picture: SkPicture): void {
  SkiaViewApi.setJsiProperty(view.nativeId, "picture", picture);
}
