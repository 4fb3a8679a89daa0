import sharp, { type Metadata, type Sharp } from "sharp";
import { LIMITS } from "@/domain/limits";
import { ApiError } from "@/server/http/api-error";

/** Enough for the small print of a full page. A long screenshot gets the same area. */
const MOST_PIXELS = 2560 * 1920;
const LONGEST_SIDE = 6000;
/** JPEG, PNG, WebP, GIF and AVIF. Given an SVG, sharp would parse all of it to report its size. */
const PHOTO_SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|GIF8|.{4}ftypavif)/s;

// Each upload is seen once, and none is to stay in memory.
sharp.cache(false);

/** An upload as an upright sRGB JPEG of bounded size, without its metadata. */
export async function prepareImage(bytes: Uint8Array): Promise<Buffer> {
  const { width, height, hasAlpha } = await readHeader(bytes);
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(
      413,
      "image_too_many_pixels",
      `The image is larger than ${LIMITS.imagePixels / 1_000_000} megapixels. Send a smaller copy.`
    );
  }
  const scale = Math.sqrt(MOST_PIXELS / (width * height));
  const side = Math.min(LONGEST_SIDE, Math.floor(Math.max(width, height) * scale));
  // Some cameras write small faults that decoders warn of, in pictures that are whole.
  const image = sharp(bytes, { failOn: "error" }).autoOrient();
  try {
    const background = hasAlpha && (await isPaleOnClear(image.clone())) ? "black" : "white";
    return await image
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .flatten({ background })
      .jpeg({ quality: 90 })
      .toBuffer();
  } catch {
    throw damaged();
  }
}

async function readHeader(bytes: Uint8Array): Promise<Metadata> {
  if (!PHOTO_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, 12)))) {
    throw new ApiError(
      415,
      "not_an_image",
      "This file cannot be scanned. Send a JPEG, PNG or WebP image."
    );
  }
  try {
    return await sharp(bytes, { failOn: "error", limitInputPixels: false }).metadata();
  } catch {
    throw damaged();
  }
}

/** White lettering on a transparent ground would vanish on white. */
async function isPaleOnClear(image: Sharp): Promise<boolean> {
  const onWhite = await image
    .resize(512, 512, { fit: "fill" })
    .flatten({ background: "white" })
    .greyscale()
    .raw()
    .toBuffer();
  return onWhite.every((shade) => shade > 215);
}

function damaged(): ApiError {
  return new ApiError(
    422,
    "image_damaged",
    "The image is cut short or damaged. Take or save it again."
  );
}
