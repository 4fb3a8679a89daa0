import { sum } from "./geometry";
import { blend, LINE_HEIGHT, type GreyImage } from "./strip";

const WHITE = 255;
const PALEST_INK = 150;
const PATCH_WIDTH = LINE_HEIGHT;

/** Makes a strip black on white: no shadow, no dark mode, nothing of the lines above and below. */
export function isolateInk(strip: GreyImage): GreyImage {
  const darkOnLight = isLightOnDark(strip)
    ? { ...strip, pixels: strip.pixels.map((shade) => WHITE - shade) }
    : strip;
  return trimToLine(withoutRules(evenOutLight(darkOnLight)));
}

/** The sorted shades of each stretch of the strip, short enough to be evenly lit. */
function patches({ pixels, width, height }: GreyImage): Uint8Array[] {
  const patchWidth = Math.min(PATCH_WIDTH, width);
  return Array.from({ length: Math.ceil(width / PATCH_WIDTH) }, (_, index) => {
    const left = Math.min(index * PATCH_WIDTH, width - patchWidth);
    const patch = new Uint8Array(patchWidth * height);
    for (let row = 0; row < height; row++) {
      const start = row * width + left;
      patch.set(pixels.subarray(start, start + patchWidth), row * patchWidth);
    }
    return patch.sort();
  });
}

function percentile(sorted: Uint8Array, share: number): number {
  return sorted[Math.floor(sorted.length * share)] ?? 0;
}

/** Most of a strip is background, so the ink lies on whichever side is further from the median. */
function isLightOnDark(strip: GreyImage): boolean {
  const leanings = patches(strip).map(
    (patch) => percentile(patch, 0.97) + percentile(patch, 0.03) - 2 * percentile(patch, 0.5)
  );
  return sum(leanings) > 0;
}

function evenOutLight(strip: GreyImage): GreyImage {
  const paper = patches(strip).map((patch) => Math.max(1, percentile(patch, 0.7)));
  const paperByColumn = Array.from({ length: strip.width }, (_, column) => {
    const position = Math.max(0, column / PATCH_WIDTH - 0.5);
    const before = paper[Math.floor(position)] ?? WHITE;
    return blend(before, paper[Math.ceil(position)] ?? before, position % 1);
  });
  const even = strip.pixels.map((shade, index) =>
    Math.min(WHITE, (WHITE * shade) / (paperByColumn[index % strip.width] ?? WHITE))
  );
  const ink = Math.min(percentile(even.toSorted(), 0.01), WHITE - 1);
  return {
    ...strip,
    pixels: even.map((shade) => Math.max(0, (WHITE * (shade - ink)) / (WHITE - ink))),
  };
}

/** Erases strokes taller than any letter: the frame of a sign, the rules of a table. */
function withoutRules({ pixels, width, height }: GreyImage): GreyImage {
  const rows = Array.from({ length: height }, (_, row) => row * width);
  const isRule = Array.from({ length: width }, (_, column) =>
    rows.every((row) => (pixels[row + column] ?? WHITE) < PALEST_INK)
  );
  // A rule seldom stands exactly square to the line, so its fringes go too.
  const isErased = isRule.map((_, column) =>
    isRule.slice(Math.max(0, column - 3), column + 4).includes(true)
  );
  return {
    pixels: pixels.map((shade, index) => (isErased[index % width] ? WHITE : shade)),
    width,
    height,
  };
}

/** Cuts along the emptiest row near each edge of the line, which also parts furigana from it. */
function trimToLine({ pixels, width, height }: GreyImage): GreyImage {
  function inkShare(row: number): number {
    return (
      pixels.subarray(row * width, (row + 1) * width).filter((shade) => shade < PALEST_INK).length /
      width
    );
  }

  function edge(side: 1 | -1): number {
    const rows = Array.from({ length: height }, (_, row) => ({
      row,
      reach: (side * (row - height / 2)) / LINE_HEIGHT,
    }))
      .filter(({ reach }) => reach > 0.3)
      .map(({ row, reach }) => ({ row, cost: inkShare(row) + 0.05 * Math.abs(reach - 0.5) }));
    return rows.reduce((best, next) => (next.cost < best.cost ? next : best)).row;
  }

  const [top, bottom] = [edge(-1), edge(1) + 1];
  return { pixels: pixels.subarray(top * width, bottom * width), width, height: bottom - top };
}
