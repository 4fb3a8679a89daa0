export const TYPE = {
  display: { face: "bold", fontSize: 34, lineHeight: 44 },
  title: { face: "bold", fontSize: 26, lineHeight: 34 },
  heading: { face: "bold", fontSize: 20, lineHeight: 28 },
  lead: { face: "regular", fontSize: 20, lineHeight: 29 },
  strong: { face: "bold", fontSize: 17, lineHeight: 24 },
  body: { face: "regular", fontSize: 17, lineHeight: 24 },
  italic: { face: "italic", fontSize: 17, lineHeight: 24 },
  button: { face: "bold", fontSize: 16, lineHeight: 22 },
  detail: { face: "regular", fontSize: 15, lineHeight: 21 },
  caption: { face: "regular", fontSize: 13, lineHeight: 18 },
} as const;

export type TypeVariant = keyof typeof TYPE;
export type FontFace = (typeof TYPE)[TypeVariant]["face"];
