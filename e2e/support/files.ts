import { tapButton } from './controls';

/** Presses a button that opens a system picker, and picks `file` in it. */
export async function pickFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}
