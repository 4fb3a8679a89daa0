/** After a reload, the page before this one holds the lock for a moment more. */
const PATIENCE = 700;

/** SQLite's files open in one tab at a time. Resolves when this is that tab, for the rest of its life. */
export function becomeOnlyWindow(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, PATIENCE);
  return new Promise<void>((resolve, reject) => {
    navigator.locks
      .request("gleanleaf", () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  }).finally(() => clearTimeout(timer));
}
