import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator } from '@playwright/test';

/** Presses a control that opens the file picker, and picks these. */
export async function pickWith(control: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

/** Presses a control that saves a file, and reads the file. */
export async function savedBy(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
