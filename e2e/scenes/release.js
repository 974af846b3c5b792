import { pickFiles } from '../support/pickFiles';

/** Skips onboarding and imports the file `name`. */
async function importVideo(app, name) {
  await app.page.getByRole('button', { name: 'Skip' }).click();
  await pickFiles(app, [{ name }]);
  await app.page.getByText('Added 1 video').waitFor();
}

export const scenes = [
  {
    name: 'release-add-source',
    library: 'release',
    async open({ page }) {
      await page.getByRole('button', { name: 'Skip' }).click();
      await page.getByRole('button', { name: /^Cloud/ }).click();
      await page.getByText(/^Cloud storage connects here too/).waitFor();
    },
  },
  {
    name: 'release-detail',
    library: 'release',
    async open(app) {
      await importVideo(app, 'Dr. Quill or How I Learned to Stop Sailing and Love the Shore (1964).mp4');
      await app.page.getByRole('button', { name: /^About / }).click();
      await app.page.getByText(/^For a description and cast/).waitFor();
    },
  },
  {
    name: 'release-search',
    library: 'release',
    async open(app) {
      await importVideo(app, 'Low.Tide.2021.1080p.BluRay.mp4');
      await app.navigate('Search');
      await app.page.getByText('Find anything').waitFor();
    },
  },
];
