import sharp from "sharp";
import { prepareImage } from "../image";

function plain(width: number, height: number, background = "white") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** 80 by 40, with its left half inked. */
async function halfInked(ink = "black", ground = "white") {
  const input = await plain(40, 40, ink).png().toBuffer();
  return sharp(
    await plain(80, 40, ground)
      .composite([{ input, left: 0, top: 0 }])
      .png()
      .toBuffer()
  );
}

async function corners(image: Buffer) {
  const shades = await sharp(image).greyscale().raw().toBuffer();
  return [shades.at(0), shades.at(-1)].map((shade = 0) => (shade < 128 ? "dark" : "light"));
}

test("turns a photo upright and drops its metadata", async () => {
  const photo = await (
    await halfInked()
  )
    .withMetadata({ orientation: 8 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  const prepared = await prepareImage(photo);
  const { width, height, exif, icc } = await sharp(prepared).metadata();
  expect({ width, height, exif, icc }).toEqual({ width: 40, height: 80 });
  expect(await corners(prepared)).toEqual(["light", "dark"]);
});

test.each([
  ["greyscale", async () => (await halfInked()).toColourspace("b-w").jpeg()],
  ["CMYK", async () => (await halfInked()).removeAlpha().toColourspace("cmyk").jpeg()],
  ["16-bit", async () => (await halfInked()).toColourspace("rgb16").png()],
  ["WebP", async () => (await halfInked()).webp()],
  ["transparent", async () => (await halfInked("black", "transparent")).png()],
])("a %s image becomes the same sRGB JPEG", async (_, draw) => {
  const prepared = await prepareImage(await (await draw()).toBuffer());
  expect(await sharp(prepared).metadata()).toMatchObject({
    format: "jpeg",
    space: "srgb",
    channels: 3,
  });
  expect(await corners(prepared)).toEqual(["dark", "light"]);
});

test("white lettering on a transparent ground stays visible", async () => {
  const sticker = await (await halfInked("white", "transparent")).png().toBuffer();
  expect(await corners(await prepareImage(sticker))).toEqual(["light", "dark"]);
});

test("shrinks a large photo", async () => {
  const prepared = await prepareImage(await plain(4000, 3000).jpeg().toBuffer());
  expect(await sharp(prepared).metadata()).toMatchObject({ width: 2560, height: 1920 });
});

test.each([
  ["an empty file", ""],
  ["text", "Dear diary"],
  ["a PDF", "%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF"],
  ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ["a broken SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><g'],
])("%s is not an image", async (_, content) => {
  await expect(prepareImage(Buffer.from(content))).rejects.toMatchObject({
    status: 415,
    code: "not_an_image",
  });
});

test.each(["jpeg", "png", "webp"] as const)("a truncated %s is damaged", async (format) => {
  const whole = await (await halfInked()).resize(800).blur(20).toFormat(format).toBuffer();
  for (const length of [30, Math.floor(whole.length * 0.7)]) {
    await expect(prepareImage(whole.subarray(0, length))).rejects.toMatchObject({
      status: 422,
      code: "image_damaged",
    });
  }
});

test("refuses more than 50 megapixels from the header alone", async () => {
  const image = await plain(8, 8).jpeg().toBuffer();
  const frameHeader = image.indexOf(Buffer.from([0xff, 0xc0]));
  image.writeUInt16BE(7_100, frameHeader + 5);
  image.writeUInt16BE(7_100, frameHeader + 7);
  await expect(prepareImage(image)).rejects.toMatchObject({
    status: 413,
    code: "image_too_many_pixels",
  });
});
