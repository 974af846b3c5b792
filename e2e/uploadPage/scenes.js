import { readSampleClip } from './test';

const MB = 1000 * 1000;

/** The states of the served upload page, for its screenshots and its axe test. */
export const scenes = [
  {
    name: 'upload-page-code',
    async open({ page, origin, code }) {
      await page.goto(origin);
      await page.getByRole('textbox').fill(code === '000000' ? '111111' : '000000');
      await page.getByText('4 tries left').waitFor();
      await page.keyboard.type('482');
    },
  },
  { name: 'upload-page-empty', open: (uploader) => uploader.signIn() },
  {
    name: 'upload-page-queue',
    async open(uploader) {
      const { page, services, writeFile } = uploader;
      services.adapters.fileSystem.getFreeBytes = async () => 12500 * MB;
      await uploader.signIn();
      await uploader.interceptChunks(40 * MB, () => {});
      await uploader.chooseFiles([
        writeFile('Deep.Field.1080p.mp4', readSampleClip('deep-field')),
        writeFile('Night.Desk.S01E04.mp4', readSampleClip('night-desk')),
        writeFile('Northbound 2160p.mkv', '', 18400 * MB),
        writeFile('Salt Road.mkv', '', 96 * MB),
        writeFile('Un été & 雨 <b>(2020).mkv', '', 1800 * MB),
        writeFile('notes.txt', 'Notes'),
      ]);
      await page.getByText(/^4\d.* of 96 MB/).waitFor();
      await page.locator('.row img').nth(1).waitFor();
    },
  },
];
