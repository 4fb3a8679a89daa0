import { launchImageLibraryAsync } from "expo-image-picker";

import { LIMITS } from "@/domain/limits";

import { PhotoError } from "./photo";

// A "50 megapixel" camera takes a little over 50 million.
const MOST_PIXELS = LIMITS.imagePixels * 1.02;

/** The address of an image that the learner chose, or null. The system's picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" }).catch(() => {
    throw new PhotoError("notAnImage");
  });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  if (asset.type === "video") {
    throw new PhotoError("notAnImage");
  }
  // Decoding more could take all of a phone's memory.
  if (asset.width * asset.height > MOST_PIXELS) {
    throw new PhotoError("tooLarge");
  }
  return asset.uri;
}
