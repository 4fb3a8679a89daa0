import sharp from "sharp";

import { COLORS } from "@/constants/colors";
import { LOGO } from "@/constants/logo";

/** `margin` is the room around the logo's grid of 100, and `corner` rounds a paper ground. */
const IMAGES = [
  { name: "icon", size: 1024, margin: 8, corner: 0 },
  { name: "adaptive-icon", size: 1024, margin: 40 },
  { name: "favicon", size: 96, margin: 0, corner: 22 },
  { name: "splash", size: 600, margin: 0 },
  { name: "splash-dark", size: 600, margin: 0, colors: COLORS.dark },
];

for (const { name, size, margin, corner, colors = COLORS.light } of IMAGES) {
  const side = 100 + 2 * margin;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${corner ?? 0}" fill="${corner === undefined ? "none" : colors.page}"/>
    <g transform="translate(${margin} ${margin})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO.blade}" fill="${colors.accent}"/>
      <path d="${LOGO.fold}" fill="${COLORS.dark.star}"/>
      <path d="${LOGO.stem}" stroke="${colors.accent}" stroke-width="4.5"/>
      <path d="${LOGO.veins}" stroke="${colors.page}" stroke-width="3"/>
    </g>
  </svg>`;
  void sharp(Buffer.from(drawing)).png().toFile(`assets/${name}.png`);
}
