import { rotate } from "../worker/geometry";
import { compose } from "../worker/layout";
import { annotations, joinTouching } from "../worker/rows";

type Placed = [text: string, left: number, right: number, y: number, thickness?: number];

function lineAt([, left, right, y, thickness = 20]: Placed, angle = 0) {
  return {
    spine: [left, (left + right) / 2, right].map((x) => rotate({ x, y }, angle)),
    thickness,
  };
}

function textOf(page: Placed[], angle = 0): string {
  return compose(
    page.map((placed) => ({ line: lineAt(placed, angle), text: placed[0], confidence: 95 }))
  ).trim();
}

test.each([0, 0.2, Math.PI / 2, Math.PI])("a title, then each column, at %d radians", (angle) => {
  const page: Placed[] = [
    ["four", 340, 640, 88],
    ["two", 0, 300, 88],
    ["three", 340, 640, 60],
    ["one", 0, 300, 60],
    ["Title", 200, 440, 0, 36],
  ];
  expect(textOf(page, angle)).toBe("Title\n\none\ntwo\nthree\nfour");
});

test("a short line ends its paragraph, and a wide space does not", () => {
  const page: Placed[] = [
    ["one", 0, 200, 0],
    ["two", 220, 400, 0],
    ["three", 0, 160, 28],
    ["four", 0, 400, 56],
  ];
  expect(textOf(page)).toBe("one two\nthree\n\nfour");
});

test("overlapping pieces of a line are read as one, but not the next column", () => {
  const lines = [lineAt(["", 150, 300, 2]), lineAt(["", 0, 200, 0]), lineAt(["", 320, 600, 0])];
  expect(joinTouching(lines).map(({ spine }) => [spine.at(0)?.x, spine.at(-1)?.x])).toEqual([
    [0, 300],
    [320, 600],
  ]);
});

test("small print is an annotation right above a line, not below it or far off", () => {
  const above = lineAt(["", 40, 80, 84, 10]);
  const others = [
    lineAt(["", 0, 400, 100]),
    lineAt(["", 40, 80, 116, 10]),
    lineAt(["", 40, 80, 50, 10]),
  ];
  expect([...annotations([above, ...others])]).toEqual([above]);
});
