import { readFile } from 'node:fs/promises';

import { tapButton } from './controls';

/** Presses a button that opens a system picker, and picks `file` in it. */
export async function pickFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

/** Presses a button that exports a file, and returns the file's text. */
export async function downloadText(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}
