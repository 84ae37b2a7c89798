import { BlendMode, type SkCanvas, Skia } from "@shopify/react-native-skia";
import type { PaperColors } from "@/constants/theme";
import { RULE_SPACING, SHEET_LONG_SIDE } from "@/domain/ink/units";
import type { Background } from "@/types/entry";
import type { Box, Size } from "@/types/geometry";

const RULE_THICKNESS = 1;
const DOT_RADIUS = 1.6;

// Draws rules, dots and the desk below the sheet. They go under what the canvas holds, so no eraser reaches them.
export class Paper {
  private readonly pattern = Skia.Paint();
  private readonly desk = Skia.Paint();
  private readonly dotRow;

  constructor(colors: PaperColors) {
    this.pattern.setColor(Skia.Color(colors.rule));
    this.pattern.setBlendMode(BlendMode.DstOver);
    this.desk.setColor(Skia.Color(colors.desk));
    this.desk.setBlendMode(BlendMode.DstOver);

    const recorder = Skia.PictureRecorder();
    const row = recorder.beginRecording(
      Skia.XYWHRect(0, -RULE_SPACING, SHEET_LONG_SIDE, 2 * RULE_SPACING),
    );
    // Half a space in, so that no dot falls on the edge of a portrait sheet.
    for (let x = RULE_SPACING / 2; x < SHEET_LONG_SIDE; x += RULE_SPACING) {
      row.drawCircle(x, 0, DOT_RADIUS, this.pattern);
    }
    this.dotRow = recorder.finishRecordingAsPicture();
    recorder.dispose();
  }

  // The canvas is in page units.
  draw(
    canvas: SkCanvas,
    background: Background,
    sheet: Size,
    visible: Box,
    pixelScale: number,
  ): void {
    if (visible.bottom > sheet.height) {
      const height = visible.bottom - sheet.height + 1;
      canvas.drawRect(
        Skia.XYWHRect(0, sheet.height, sheet.width + 1, height),
        this.desk,
      );
    }
    if (background === "blank") return;

    // On whole pixels, so that every rule is as crisp as the next.
    const snap = (units: number) =>
      Math.max(Math.round(units * pixelScale), 1) / pixelScale;
    const firstRow = Math.max(Math.floor(visible.top / RULE_SPACING), 1);
    const end = Math.min(visible.bottom + RULE_SPACING, sheet.height);
    for (let y = firstRow * RULE_SPACING; y < end; y += RULE_SPACING) {
      if (background === "ruled") {
        canvas.drawRect(
          Skia.XYWHRect(0, snap(y), sheet.width, snap(RULE_THICKNESS)),
          this.pattern,
        );
      } else {
        canvas.save();
        canvas.translate(0, y);
        canvas.drawPicture(this.dotRow);
        canvas.restore();
      }
    }
  }

  dispose(): void {
    this.dotRow.dispose();
    this.pattern.dispose();
    this.desk.dispose();
  }
}
