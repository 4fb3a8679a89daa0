const MOST_GLOSSES = 3;
const COMFORTABLE_LENGTH = 60;

/** A meaning short enough to memorise: the first gloss, and up to two more while there is room. */
export function joinGlosses(glosses: string[], room = COMFORTABLE_LENGTH): string {
  const kept = [...new Set(glosses)].slice(0, MOST_GLOSSES);
  while (kept.length > 1 && kept.join("; ").length > room) {
    kept.pop();
  }
  return kept.join("; ");
}

/** Drops each outermost "(aside)" that `isUnwanted` picks. */
export function withoutAsides(gloss: string, isUnwanted: (aside: string) => boolean): string {
  return gloss
    .replace(/\(((?:[^()]|\([^()]*\))*)\)/g, (whole, aside: string) =>
      isUnwanted(aside) ? "" : whole
    )
    .replace(/ +(?=[ ,;])/g, "")
    .trim();
}

/** Splits at each semicolon outside brackets. */
export function splitGlosses(text: string): string[] {
  return text
    .split(/;(?![^(]*\))/)
    .map((gloss) => gloss.trim())
    .filter(Boolean);
}
