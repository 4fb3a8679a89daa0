import type { Page } from "@playwright/test";

/** Opens the import screen from the library's menu. */
export async function openImport(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Library options" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Import a word list" }).click();
}

export async function openFilePicker(page: Page) {
  const [picker] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Choose a file" }).click(),
  ]);
  return (name: string, contents: string | Buffer) =>
    picker.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(contents) });
}
