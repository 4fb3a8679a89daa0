import { crossings, ends, heading, median, rotate, type Point, type TextLine } from "./geometry";

/**
 * A line as it lies once the page is turned so that its text runs rightward. Seen so, vertical
 * Japanese is laid out like any other page: the next line is below, and furigana above.
 */
export interface Row {
  line: TextLine;
  path: Point[];
  start: Point;
  end: Point;
  middle: number;
  height: number;
}

export function toRows(lines: TextLine[]): Row[] {
  const angle = heading(lines);
  return lines.map((line) =>
    toRow(
      line,
      line.spine.map((point) => rotate(point, -angle))
    )
  );
}

function toRow(line: TextLine, path: Point[]): Row {
  return {
    line,
    path,
    ...ends(path),
    middle: median(path.map(({ y }) => y)),
    height: line.thickness,
  };
}

/** The gap between a row and one that carries it on, in line heights, or null if it does not. */
export function gapBetween(row: Row, next: Row): number | null {
  const height = Math.min(row.height, next.height);
  const [level = row.end.y] = crossings(row.path, next.start.x);
  const carriesOn =
    next.start.x > row.start.x &&
    next.end.x > row.end.x &&
    Math.abs(next.start.y - level) < height / 2;
  return carriesOn ? (next.start.x - row.end.x) / height : null;
}

/** The detector may split a line at a wide space, with a bit of a letter in both halves. */
export function joinTouching(lines: TextLine[]): TextLine[] {
  const joined: Row[] = [];
  for (const row of toRows(lines).toSorted((first, second) => first.start.x - second.start.x)) {
    const before = joined.find((other) => {
      const gap = gapBetween(other, row);
      return gap !== null && gap < 0.1;
    });
    if (before) {
      joined[joined.indexOf(before)] = join(before, row);
    } else {
      joined.push(row);
    }
  }
  return joined.map(({ line }) => line);
}

function join(first: Row, second: Row): Row {
  const seam = (first.end.x + second.start.x) / 2;
  const kept = Math.max(1, first.path.filter(({ x }) => x < seam).length);
  const skipped = second.path.filter(({ x }) => x <= seam).length;
  const splice = (head: Point[], tail: Point[]) => [...head.slice(0, kept), ...tail.slice(skipped)];
  const { thickness } = (first.path.length >= second.path.length ? first : second).line;
  return toRow(
    { spine: splice(first.line.spine, second.line.spine), thickness },
    splice(first.path, second.path)
  );
}

/** The lines of small print that sit right on top of a larger line, as furigana and pinyin do. */
export function annotations(lines: TextLine[]): Set<TextLine> {
  const rows = toRows(lines);
  return new Set(
    rows.filter((row) => rows.some((base) => annotates(row, base))).map(({ line }) => line)
  );
}

function annotates(row: Row, base: Row): boolean {
  const reach = base.height + row.height / 2;
  return (
    row.height < base.height * 0.78 &&
    row.path.some(({ x, y }) =>
      crossings(base.path, x).some((baseY) => y < baseY && baseY - y < reach)
    )
  );
}
