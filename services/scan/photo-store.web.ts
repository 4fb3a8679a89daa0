import { randomUUID } from "expo-crypto";

import { JPEG_QUALITY, PhotoError, uploadSize, type PhotoStore } from "./photo";

function cacheNameOf(userId: string): string {
  return `scans-${userId}`;
}

/** A bitmap is decoded upright, and a canvas writes no metadata. */
async function toJpeg(uri: string): Promise<Blob> {
  const file = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new PhotoError("damaged");
  });
  const { width, height } = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  // Whatever is transparent would turn black in a JPEG, and hide black print.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

/** expo-file-system has no web side, so the browser's cache storage holds the photos. */
export function openPhotoStore(userId: string): PhotoStore {
  const openCache = () => caches.open(cacheNameOf(userId));
  const shownUris = new Map<string, string>();

  async function read(id: string) {
    const response = await (await openCache()).match(`/${id}`);
    return response?.blob() ?? null;
  }

  return {
    async keep(uri) {
      const id = randomUUID();
      const jpeg = await toJpeg(uri).finally(() => URL.revokeObjectURL(uri));
      await (await openCache()).put(`/${id}`, new Response(jpeg));
      return id;
    },
    async uriOf(id) {
      const photo = await read(id);
      if (photo && !shownUris.has(id)) {
        shownUris.set(id, URL.createObjectURL(photo));
      }
      return shownUris.get(id) ?? null;
    },
    formPartOf: read,
    async ids() {
      const requests = await (await openCache()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async remove(id) {
      await (await openCache()).delete(`/${id}`);
      URL.revokeObjectURL(shownUris.get(id) ?? "");
      shownUris.delete(id);
    },
  };
}

export async function deletePhotoStore(userId: string): Promise<void> {
  await caches.delete(cacheNameOf(userId));
}
