import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { createFrameExtractor } from './createFrameExtractor';
import { createImageScaler } from './createImageScaler';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** `size` is null for an image that cannot be decoded. A saved image is named after its size. */
function mockImage(initialSize) {
  let size = initialSize;
  const context = {
    release: jest.fn(),
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      if (!size) throw new Error('Could not load the image');
      const { width, height } = size;
      return {
        width,
        height,
        release() {},
        saveAsync: async () => ({ uri: `file:///${width}x${height}.jpg` }),
      };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

describe('scaleImage', () => {
  it.each([
    [{ width: 2000, height: 3000 }, 'file:///600x900.jpg'],
    [{ width: 200, height: 100 }, 'file:///200x100.jpg'],
    [null, null],
  ])('fits %j within 900 px as %s', async (size, expectedUri) => {
    const context = mockImage(size);
    expect(await createImageScaler().scaleImage('file:///a.png', 900)).toBe(expectedUri);
    expect(context.release).toHaveBeenCalledTimes(1);
  });
});

describe('extractFrame', () => {
  it('asks for the time in whole milliseconds', async () => {
    getThumbnailAsync.mockResolvedValue({ uri: 'file:///frame.jpg' });
    expect(await createFrameExtractor().extractFrame({ uri: 'file:///a.mp4', timeSec: 1.2346 })).toBe(
      'file:///frame.jpg',
    );
    expect(getThumbnailAsync).toHaveBeenCalledWith(
      'file:///a.mp4',
      expect.objectContaining({ time: 1235, headers: {} }),
    );
  });

  it('gives no frame for a video that the system cannot decode', async () => {
    getThumbnailAsync.mockRejectedValue(new Error('Cannot Open'));
    expect(await createFrameExtractor().extractFrame({ uri: 'file:///a.mkv', timeSec: 1 })).toBeNull();
  });
});
