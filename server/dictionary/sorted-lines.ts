const LINE_FEED = 0x0a;

export function lineAt(file: Buffer, start: number): string {
  return file.toString("utf8", start, file.indexOf(LINE_FEED, start));
}

/** Binary search in a file whose lines are in byte order, so that nothing is parsed up front. */
export function linesStartingWith(file: Buffer, prefix: string): string[] {
  const wanted = Buffer.from(prefix);
  const compareAt = (start: number) => file.subarray(start, start + wanted.length).compare(wanted);
  const lineAfter = (start: number) => file.indexOf(LINE_FEED, start) + 1 || file.length;

  let low = 0;
  let high = file.length;
  while (low < high) {
    const middle = file.subarray(0, (low + high) >>> 1).lastIndexOf(LINE_FEED) + 1;
    if (compareAt(middle) < 0) {
      low = lineAfter(middle);
    } else {
      high = middle;
    }
  }

  const lines = [];
  for (let start = low; start < file.length && compareAt(start) === 0; start = lineAfter(start)) {
    lines.push(lineAt(file, start));
  }
  return lines;
}
