const LINE_FEED = 0x0a;

export function lineAfter(file: Buffer, start: number): number {
  return file.indexOf(LINE_FEED, start) + 1 || file.length;
}

export function lineAt(file: Buffer, start: number): string {
  return file.toString("utf8", start, lineAfter(file, start)).trimEnd();
}

/** Binary search in a file whose lines are in byte order, so that nothing is parsed up front. */
export function linesStartingWith(file: Buffer, prefix: string): string[] {
  const wanted = Buffer.from(prefix);
  // By hand, since a call into Buffer costs more than the few bytes that settle most comparisons.
  function compareAt(start: number): number {
    let difference = 0;
    for (let index = 0; difference === 0 && index < wanted.length; index++) {
      difference = (file[start + index] ?? -1) - (wanted[index] ?? 0);
    }
    return difference;
  }

  let low = 0;
  let high = file.length;
  while (low < high) {
    let middle = (low + high) >>> 1;
    while (middle > low && file[middle - 1] !== LINE_FEED) {
      middle--;
    }
    if (compareAt(middle) < 0) {
      low = lineAfter(file, middle);
    } else {
      high = middle;
    }
  }

  const lines = [];
  for (
    let start = low;
    start < file.length && compareAt(start) === 0;
    start = lineAfter(file, start)
  ) {
    lines.push(lineAt(file, start));
  }
  return lines;
}
