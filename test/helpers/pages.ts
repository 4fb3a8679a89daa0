import sharp from "sharp";
import { usesLatinScript, type StudyLanguage } from "@/domain/languages";

export interface PageOptions {
  /** A line break starts a paragraph. Japanese takes furigana as 学校[がっこう]. */
  text: string;
  lang: StudyLanguage;
  font?: string;
  /** Of the type, in pixels. */
  size?: number;
  /** Of a line, in multiples of `size`. */
  measure?: number;
  /** For Japanese and Chinese. */
  vertical?: boolean;
  /** The paragraphs are shared out evenly among them. */
  columns?: number;
  /** Light on dark, like a screenshot. */
  dark?: boolean;
  shadow?: boolean;
  /** Clockwise, in degrees: a few for a careless photo, 90 for a sideways one. */
  turn?: number;
}

type Setting = Required<PageOptions>;

const VERTICAL_FORMS: Record<string, string> = {
  "。": "︒",
  "、": "︑",
  "，": "︐",
  "「": "﹁",
  "」": "﹂",
  ー: "丨",
};
const MARGIN = 80;

/** Prints text and gives a JPEG of the page. */
export async function renderPage(options: PageOptions): Promise<Buffer> {
  const setting: Setting = {
    // This family has Latin letters too, so pages look the same on every machine that has it.
    font: options.lang === "zh" ? "Noto Serif CJK SC" : "Noto Serif CJK JP",
    size: 32,
    measure: 22,
    vertical: false,
    columns: 1,
    dark: false,
    shadow: false,
    turn: 0,
    ...options,
  };
  const paragraphs = setting.text.split("\n");
  const perColumn = Math.ceil(paragraphs.length / setting.columns);
  const columns = await Promise.all(
    Array.from({ length: setting.columns }, (_, index) => {
      const own = paragraphs.slice(index * perColumn, (index + 1) * perColumn);
      const set = usesLatinScript(setting.lang) && own.some(Boolean) ? setInWords : setInSquares;
      return set(own, setting).png().toBuffer({ resolveWithObject: true });
    })
  );

  const columnWidth = Math.max(...columns.map(({ info }) => info.width)) + 2 * setting.size;
  const width = columnWidth * setting.columns + 2 * MARGIN;
  const height = Math.max(...columns.map(({ info }) => info.height)) + 2 * MARGIN;
  const page = await sharp({ create: { width, height, channels: 3, background: "#f3efe2" } })
    .composite([
      ...columns.map(({ data }, index) => ({
        input: data,
        left: MARGIN + index * columnWidth,
        top: MARGIN,
      })),
      ...(setting.shadow ? [{ input: drawShadow(width, height) }] : []),
    ])
    .png()
    .toBuffer();
  return sharp(page)
    .removeAlpha()
    .rotate(setting.turn, { background: "#5b4636" })
    .negate(setting.dark)
    .jpeg()
    .toBuffer();
}

function setInWords(paragraphs: string[], { font, size, measure }: Setting) {
  return sharp({
    text: {
      text: escapeMarkup(paragraphs.join("\n")),
      font: `${font} ${size}`,
      width: size * measure,
      spacing: Math.round(size / 5),
      rgba: true,
    },
  });
}

/** Gives every character a square of its own, as Japanese and Chinese printers do. */
function setInSquares(paragraphs: string[], { font, size, measure, vertical }: Setting) {
  const marks: { character: string; line: number; place: number; scale: number }[] = [];
  let line = 0;
  for (const paragraph of paragraphs) {
    let place = 0;
    for (const [whole, base = whole, reading = ""] of paragraph.matchAll(
      /(\p{Script=Han}+)\[(.+?)\]|./gu
    )) {
      const characters = Array.from(base);
      if (place + characters.length > measure) {
        [line, place] = [line + 1, 0];
      }
      const readingStart = place + (characters.length - reading.length / 2) / 2;
      for (const [index, character] of Array.from(reading).entries()) {
        marks.push({ character, line: line - 0.44, place: readingStart + index / 2, scale: 0.5 });
      }
      for (const character of characters) {
        marks.push({ character, line, place: place++, scale: 1 });
      }
    }
    line++;
  }

  const step = Math.round(size * 1.8);
  const [length, breadth] = [measure * size, (line + 1) * step];
  const drawn = marks.map((mark) => {
    const [along, across] = [(mark.place + mark.scale / 2) * size, (mark.line + 1) * step];
    const [x, y] = vertical ? [breadth - across, along] : [along, across];
    const shape = (vertical && VERTICAL_FORMS[mark.character]) || escapeMarkup(mark.character);
    return `<text x="${x}" y="${y}" dy="0.38em" font-size="${size * mark.scale}">${shape}</text>`;
  });
  const content = `<g font-family="${font}" text-anchor="middle">${drawn.join("")}</g>`;
  return sharp(vertical ? drawing(breadth, length, content) : drawing(length, breadth, content));
}

function drawShadow(width: number, height: number): Buffer {
  return drawing(
    width,
    height,
    `<linearGradient id="shade" x2="1" y2="0.6">
      <stop offset="0.45" stop-opacity="0"/><stop offset="0.55" stop-opacity="0.55"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shade)"/>`
  );
}

function drawing(width: number, height: number, content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`
  );
}

function escapeMarkup(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}
