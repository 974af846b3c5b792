import { pickFiles } from '../support/pickFiles';
import { expect, test } from '../support/test';

/** Resolves to the size in pixels of the stored image in `field` of the only movie, or to null without one. */
function measureArtwork(page, field) {
  return page.evaluate(async (fieldName) => {
    const [movie] = await window.kinora.services.library.listTitles({ kind: 'movie' });
    if (!movie?.[fieldName]?.startsWith('blob:')) return null;
    const { width, height } = await createImageBitmap(await (await fetch(movie[fieldName])).blob());
    return { width, height };
  }, field);
}

test('shows a frame of an imported video that has no artwork', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await pickFiles(app, [{ name: 'Garden Party (2020).mp4' }]);
  await expect.poll(() => measureArtwork(page, 'frameUri')).not.toBeNull();
});

test('builds a title from the NFO, poster and trailer in a folder on the device', async ({ app, page }) => {
  await app.start({ library: 'empty' });
  await app.setSwitch('metadataUnreachable', true);
  await app.navigate('AddSource');
  await page.getByRole('button', { name: /Folder on this device/ }).click();
  await expect.poll(() => measureArtwork(page, 'posterUri')).not.toBeNull();

  await app.navigate('Detail', { titleId: await app.findTitleId('Dust Kings') });
  await expect(page.getByText(/Three ageing outlaws/)).toBeVisible();
  await expect(page.getByText(/trailer/i).first()).toBeVisible();
});
