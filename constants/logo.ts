/** A leaf that is also a page, on a 100 by 100 grid: its tip is a folded corner, its veins are lines. */
export const LOGO = {
  blade: "M22 78V52C22 28 38 14 60 14h8l18 18v8c0 22-14 38-38 38z",
  fold: "M68 14v13a5 5 0 0 0 5 5h13z",
  stem: "M24 76 13 87",
  veins: "M26 74 57 43M36 64h19M46.5 53.5H66M57 43h16M36 64V47M46.5 53.5V35",
} as const;
