import fs from 'node:fs';
import path from 'node:path';

import { appendFreeBox } from '../../dev/sample/appendFreeBox';

const CLIP_PATH = path.join(__dirname, '../../dev/public/sample/clips/paper-moons.mp4');

/**
 * Imports files through the empty Library's picker. Each is the 100-minute sample clip, made
 * unique by its name, unless it has `text`.
 * @param {{ name: string, text?: string }[]} files
 */
export async function pickFiles({ page }, files) {
  await page.getByRole('button', { name: /^Files/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Browse files/ }).click();
  await (
    await fileChooser
  ).setFiles(
    files.map(({ name, text }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text ?? appendFreeBox(fs.readFileSync(CLIP_PATH), name)),
    })),
  );
}
