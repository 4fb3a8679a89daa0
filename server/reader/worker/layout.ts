import { median } from "./geometry";
import type { LineReading } from "./probe";
import { gapBetween, toRows, type Row } from "./rows";

const SPACE = " ";
const WRAP = "\n";
const PARAGRAPH = "\n\n";

/** The text of the lines in reading order, with a blank line between paragraphs. */
export function compose(readings: LineReading[]): string {
  const texts = new Map(readings.map(({ line, text }) => [line, text]));
  const rows = inReadingOrder(toRows([...texts.keys()]));
  const steps = rows.map((row, index) => (rows[index + 1] ?? row).middle - row.middle);
  const usualStep = median(steps.filter((step) => step > 0));
  return rows
    .map((row, index) => {
      const next = rows[index + 1];
      return `${texts.get(row.line)}${next ? endingOf([rows[index - 1] ?? row, row, next], usualStep) : PARAGRAPH}`;
    })
    .join("");
}

/** Splits the page again and again: between columns where it can, or else at its widest gap. */
function inReadingOrder(rows: Row[]): Row[] {
  const halves =
    splitAtWidestGap(rows, ({ start, end, height }) => [
      start.x + height / 4,
      end.x - height / 4,
    ]) ?? splitAtWidestGap(rows, ({ middle }) => [middle, middle]);
  return halves?.flatMap(inReadingOrder) ?? rows;
}

function splitAtWidestGap(rows: Row[], extent: (row: Row) => [number, number]): Row[][] | null {
  const sorted = rows.toSorted((first, second) => extent(first)[0] - extent(second)[0]);
  let widest = { index: 0, gap: 0 };
  let reach = -Infinity;
  for (const [index, row] of sorted.entries()) {
    const [from, to] = extent(row);
    if (index > 0 && from - reach > widest.gap) {
      widest = { index, gap: from - reach };
    }
    reach = Math.max(reach, to);
  }
  return widest.index > 0 ? [sorted.slice(0, widest.index), sorted.slice(widest.index)] : null;
}

function endingOf([previous, row, next]: [Row, Row, Row], usualStep: number): string {
  const gap = gapBetween(row, next);
  if (gap !== null) {
    return gap < 2 ? SPACE : PARAGRAPH;
  }
  const width = row.end.x - row.start.x;
  const step = next.middle - row.middle;
  const isNewColumn = step < 0;
  const isUnderPrevious = Math.abs(row.middle - previous.middle - usualStep) < usualStep / 4;
  const margin = Math.max(next.end.x, isUnderPrevious ? previous.end.x : -Infinity);
  const shortfall = isNewColumn ? next.end.x - next.start.x - width : margin - row.end.x;
  const isFullLine = width > 7 * row.height && shortfall < 5 * row.height;
  const isClose = step < Math.min(1.5 * usualStep, 3 * row.height);
  const isSameSize = Math.max(row.height, next.height) < 1.6 * Math.min(row.height, next.height);
  return isFullLine && isClose && isSameSize ? WRAP : PARAGRAPH;
}
