import {
  type SkCanvas,
  Skia,
  type SkiaPictureView,
  type SkPicture,
} from "@shopify/react-native-skia";
import { showPicture } from "./showPicture";

// Owns what one view shows. Skia's objects are not garbage-collected in browsers.
export class PictureSlot {
  private readonly recorder = Skia.PictureRecorder();
  private picture: SkPicture | null = null;

  constructor(private readonly view: SkiaPictureView) {}

  // The canvas is in screen points.
  show(draw: (canvas: SkCanvas) => void): void {
    draw(this.recorder.beginRecording());
    const picture = this.recorder.finishRecordingAsPicture();
    showPicture(this.view, picture);
    this.picture?.dispose();
    this.picture = picture;
  }

  dispose(): void {
    this.picture?.dispose();
    this.recorder.dispose();
  }
}
