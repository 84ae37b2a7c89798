import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPath,
  type SkSurface,
} from "@shopify/react-native-skia";
import { cellsUnder, isOverlapping } from "@/domain/geometry";
import type { Mark } from "@/domain/ink/marks";
import type { Box, Position } from "@/types/geometry";
import type { Brush } from "./brush";

interface Tile {
  box: Box;
  // Null while no ink has touched the tile.
  image: SkImage | null;
  // How many of the page's marks the image accounts for.
  markCount: number;
}

function keyOf({ x, y }: Position): string {
  return `${x},${y}`;
}

// A page's ink as square images at one scale. New ink is added to a tile; only undo draws one again from the start.
export class TileLayer {
  private readonly tiles = new Map<string, Tile>();
  // Kept for one pass, as a mark often lies on several tiles.
  private readonly paths = new Map<Mark, SkPath>();
  private readonly scratch: SkSurface;
  private readonly replacing = Skia.Paint();
  private readonly tileUnits: number;

  constructor(
    private readonly marks: readonly Mark[],
    private readonly brush: Brush,
    readonly pixelScale: number,
    private readonly tilePixels: number,
  ) {
    this.scratch = Skia.Surface.Make(tilePixels, tilePixels)!;
    this.tileUnits = tilePixels / pixelScale;
    this.replacing.setBlendMode(BlendMode.Src);
    this.replacing.setAntiAlias(false);
  }

  rewind(keptCount: number, removed: readonly Mark[]): void {
    for (const [key, tile] of this.tiles) {
      if (tile.markCount <= keptCount) continue;
      const isSpoiled = removed.some(({ box }) => isOverlapping(box, tile.box));
      if (isSpoiled) this.drop(key);
      else tile.markCount = keptCount;
    }
  }

  // Draws the ink in `box` onto a canvas that is in this layer's pixels.
  draw(canvas: SkCanvas, box: Box): void {
    for (const cell of cellsUnder(box, this.tileUnits)) {
      const { image } = this.update(cell);
      if (image) this.blit(canvas, image, cell);
    }
    this.dropPaths();
  }

  // Brings one tile in `box` up to date, and says whether there was one to do.
  prepareOne(box: Box): boolean {
    const isAnyDone = cellsUnder(box, this.tileUnits).some((cell) => {
      const before = this.tiles.get(keyOf(cell))?.image ?? null;
      return this.update(cell).image !== before;
    });
    this.dropPaths();
    return isAnyDone;
  }

  keepOnly(box: Box): void {
    for (const [key, tile] of this.tiles) {
      if (!isOverlapping(tile.box, box)) this.drop(key);
    }
  }

  dispose(): void {
    for (const key of this.tiles.keys()) this.drop(key);
    this.scratch.dispose();
    this.replacing.dispose();
  }

  private drop(key: string): void {
    this.tiles.get(key)?.image?.dispose();
    this.tiles.delete(key);
  }

  private dropPaths(): void {
    this.paths.forEach((path) => path.dispose());
    this.paths.clear();
  }

  private blit(canvas: SkCanvas, image: SkImage, { x, y }: Position): void {
    const size = this.tilePixels;
    const { Linear } = FilterMode;
    canvas.drawImageOptions(
      image,
      x * size,
      y * size,
      Linear,
      MipmapMode.None,
      this.replacing,
    );
  }

  private tileAt(cell: Position): Tile {
    const key = keyOf(cell);
    const known = this.tiles.get(key);
    if (known) return known;
    // A pixel wider all round, for the soft edge of ink just outside.
    const edge = 1 / this.pixelScale;
    const box = {
      left: cell.x * this.tileUnits - edge,
      top: cell.y * this.tileUnits - edge,
      right: (cell.x + 1) * this.tileUnits + edge,
      bottom: (cell.y + 1) * this.tileUnits + edge,
    };
    const tile = { box, image: null, markCount: 0 };
    this.tiles.set(key, tile);
    return tile;
  }

  private update(cell: Position): Tile {
    const tile = this.tileAt(cell);
    const fresh = this.marks
      .slice(tile.markCount)
      .filter(({ box }) => isOverlapping(box, tile.box));
    tile.markCount = this.marks.length;
    if (fresh.length === 0) return tile;

    const canvas = this.scratch.getCanvas();
    if (tile.image) canvas.drawImage(tile.image, 0, 0, this.replacing);
    else canvas.clear(Skia.Color("transparent"));
    canvas.save();
    canvas.translate(-cell.x * this.tilePixels, -cell.y * this.tilePixels);
    canvas.scale(this.pixelScale, this.pixelScale);
    for (const mark of fresh) {
      const path =
        this.paths.get(mark) ?? this.brush.outline(mark, this.pixelScale);
      this.paths.set(mark, path);
      this.brush.fill(canvas, path, mark.ink);
    }
    canvas.restore();
    tile.image?.dispose();
    tile.image = this.scratch.makeImageSnapshot();
    return tile;
  }
}
