// Real pen and touch events. Pen samples are in page units of an unscrolled sheet; fingers are in points from the page's corner.
export class Hand {
  sheetWidth = 1000;
  private box;
  private last;

  constructor(
    private cdp,
    private sheet,
  ) {}

  private pen(type, sample, buttons) {
    const scale = this.box.width / this.sheetWidth;
    this.last = sample;
    return this.cdp.send("Input.dispatchMouseEvent", {
      type,
      x: this.box.x + sample.x * scale,
      y: this.box.y + sample.y * scale,
      pointerType: "pen",
      button: "left",
      buttons,
      clickCount: 1,
      force: buttons ? sample.p : 0,
    });
  }

  async penDown(sample) {
    this.box = await this.sheet.boundingBox();
    await this.pen("mousePressed", sample, 1);
  }

  async penThrough(samples) {
    for (const sample of samples) await this.pen("mouseMoved", sample, 1);
  }

  penUp() {
    return this.pen("mouseReleased", this.last, 0);
  }

  async write(...strokes) {
    for (const [first, ...rest] of strokes) {
      await this.penDown(first);
      await this.penThrough(rest);
      await this.penUp();
    }
  }

  // `type` is touchStart, touchMove, touchEnd or touchCancel.
  async touch(type, ...spots) {
    if (type === "touchStart") this.box = await this.sheet.boundingBox();
    await this.cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: spots.map(([x, y], id) => ({
        id,
        x: this.box.x + x,
        y: this.box.y + y,
      })),
    });
  }

  // Each finger is [from, to]. They rest before lifting, so that nothing glides on.
  async slide(fingers, steps = 8) {
    await pause(600);
    await this.touch("touchStart", ...fingers.map(([from]) => from));
    for (let step = 1; step <= steps; step++) {
      const spots = fingers.map(([from, to]) =>
        from.map((start, axis) => start + ((to[axis] - start) * step) / steps),
      );
      await this.touch("touchMove", ...spots);
    }
    await pause(150);
    await this.touch("touchEnd");
  }

  drag(from, to, steps) {
    return this.slide([[from, to]], steps);
  }

  pinch([x, y], factor, steps) {
    const [from, to] = factor > 1 ? [20, 20 * factor] : [20 / factor, 20];
    const finger = (side) => [
      [x + side * from, y],
      [x + side * to, y],
    ];
    return this.slide([finger(-1), finger(1)], steps);
  }
}

export function pause(ms) {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
