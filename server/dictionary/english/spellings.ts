/** The American spelling, without accents, that a word would have if it is a British one. */
export function americanSpelling(word: string): string {
  return word
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/(?<=\w{2})our(?=(s|ed|ing|ite|ites|abl[ey]|ful|less|hoods?|ers?|al)?$)/, "or")
    .replace(/(?<=\w{3}[iy])s(?=(e|es|ed|er|ers|ing|ations?)$)/, "z")
    .replace(/(?<=\w{2}[bt])re(?=s?$)/, "er")
    .replace(/(?<=\w{2})ence(?=s?$)/, "ense");
}

/** A term, then the other ways in which a source may have spelled it. */
export function spellingsOf(term: string): string[] {
  const spellings = [
    term,
    term.replaceAll("-", " "),
    term.replaceAll("-", ""),
    term.replaceAll(" ", "-"),
    americanSpelling(term),
    `${term}.`,
  ];
  return [...new Set(spellings)];
}
