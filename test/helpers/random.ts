import { createHash } from "node:crypto";

export type Random = ReturnType<typeof createRandom>;

/** Choices that repeat for the same seed. */
export function createRandom(seed: number | string) {
  let bytes = Buffer.from(String(seed));
  let used = bytes.length;

  function below(limit: number): number {
    if (used === bytes.length) {
      bytes = createHash("shake128", { outputLength: 4096 }).update(bytes).digest();
      used = 0;
    }
    used += 4;
    return bytes.readUInt32LE(used - 4) % limit;
  }

  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    uuid: () => "xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx".replace(/x/g, () => below(16).toString(16)),
  };
}
