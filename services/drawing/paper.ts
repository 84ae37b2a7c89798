import {
  BlendMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  StrokeCap,
} from "@shopify/react-native-skia";
import type { PaperColors } from "@/constants/theme";
import { RULE_SPACING } from "@/domain/ink/units";
import type { Background } from "@/types/entry";
import type { Box, Size } from "@/types/geometry";

const RULE_THICKNESS = 1;
const DOT_DIAMETER = 4;

function underPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setBlendMode(BlendMode.DstOver);
  return paint;
}

// Draws rules, dots and the desk below the sheet. They go under what the canvas holds, so no eraser reaches them.
export class Paper {
  private readonly rule: SkPaint;
  private readonly dots: SkPaint;
  private readonly desk: SkPaint;

  constructor(colors: PaperColors) {
    this.rule = underPaint(colors.rule);
    this.desk = underPaint(colors.desk);
    // A row of dots is a line with round dashes of no length.
    const dashes = Skia.PathEffect.MakeDash([0, RULE_SPACING], 0);
    this.dots = underPaint(colors.rule);
    this.dots.setStyle(PaintStyle.Stroke);
    this.dots.setStrokeCap(StrokeCap.Round);
    this.dots.setStrokeWidth(DOT_DIAMETER);
    this.dots.setPathEffect(dashes);
    dashes.dispose();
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
      const desk = Skia.XYWHRect(0, sheet.height, sheet.width, visible.bottom);
      canvas.drawRect(desk, this.desk);
    }
    if (background === "blank") return;

    // On whole pixels, so that every row is as crisp as the next.
    const snap = (units: number) =>
      Math.max(Math.round(units * pixelScale), 1) / pixelScale;
    const firstRow = Math.max(Math.floor(visible.top / RULE_SPACING), 1);
    const end = Math.min(visible.bottom + RULE_SPACING, sheet.height);
    for (let row = firstRow; row * RULE_SPACING < end; row++) {
      const y = snap(row * RULE_SPACING);
      if (background === "ruled") {
        canvas.drawRect(
          Skia.XYWHRect(0, y, sheet.width, snap(RULE_THICKNESS)),
          this.rule,
        );
      } else {
        canvas.drawLine(RULE_SPACING / 2, y, sheet.width, y, this.dots);
      }
    }
  }

  dispose(): void {
    this.rule.dispose();
    this.dots.dispose();
    this.desk.dispose();
  }
}
