import { createPreviewLoader } from './createPreviewLoader';

function createLoader(createImage = async (positionSec) => `image-${positionSec}`) {
  const shownImages = [];
  const createImageMock = jest.fn(createImage);
  const requestPreview = createPreviewLoader(createImageMock, (image) => shownImages.push(image));
  return { requestPreview, createImageMock, shownImages };
}

it('skips the positions that were left while an image was loading', async () => {
  const { requestPreview, shownImages } = createLoader();
  await Promise.all([10, 20, 30, 40].map(requestPreview));
  expect(shownImages).toEqual(['image-10', 'image-40']);
});

it('decodes one frame for nearby positions', async () => {
  const { requestPreview, createImageMock } = createLoader();
  await requestPreview(11);
  await requestPreview(14);
  expect(createImageMock).toHaveBeenCalledTimes(1);
});

it('shows nothing for a frame that cannot be decoded', async () => {
  const { requestPreview, shownImages } = createLoader(() => Promise.reject(new Error('Decoder failed')));
  await requestPreview(10);
  expect(shownImages).toEqual([]);
});
