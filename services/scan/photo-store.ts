import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { JPEG_QUALITY, PhotoError, uploadSize, type PhotoStore } from "./photo";

// No path is ever saved, because iOS moves the app's folder with every update.
function folderOf(userId: string): Directory {
  return new Directory(Paths.document, "scans", userId);
}

/** The manipulator turns an image upright as it loads it, and writes none of its metadata. */
async function toJpeg(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync().catch(() => {
    throw new PhotoError("damaged");
  });
  const resized = await context.resize(uploadSize(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, upright, resized].forEach((bitmap) => bitmap.release());
  return new File(saved.uri);
}

export function openPhotoStore(userId: string): PhotoStore {
  const folder = folderOf(userId);
  const fileOf = (id: string) => new File(folder, `${id}.jpg`);

  return {
    async keep(uri) {
      const id = randomUUID();
      const jpeg = await toJpeg(uri);
      folder.create({ intermediates: true, idempotent: true });
      await jpeg.move(fileOf(id));
      // The camera and the picker leave a full-size copy in the cache.
      if (uri.startsWith(Paths.cache.uri)) {
        new File(uri).delete();
      }
      return id;
    },
    uriOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : null),
    async formPartOf(id) {
      const { exists, uri, name } = fileOf(id);
      // React Native's FormData streams a file from its address; the DOM's types know only Blob.
      return exists ? ({ uri, name, type: "image/jpeg" } as unknown as Blob) : null;
    },
    ids: async () =>
      folder.exists ? folder.list().map(({ name }) => name.replace(".jpg", "")) : [],
    async remove(id) {
      if (fileOf(id).exists) {
        fileOf(id).delete();
      }
    },
  };
}

export async function deletePhotoStore(userId: string): Promise<void> {
  if (folderOf(userId).exists) {
    folderOf(userId).delete();
  }
}
