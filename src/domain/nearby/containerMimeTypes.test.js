import { listAcceptedContainers, selectMimeType } from './containerMimeTypes';

it('recognises a container under the name that a TV uses', () => {
  expect(listAcceptedContainers(['video/x-mkv', 'video/avi', 'audio/mpeg'])).toEqual(['mkv', 'avi']);
});

it('serves a container under the name that the TV uses', () => {
  expect(selectMimeType('mkv', ['video/x-mkv'])).toBe('video/x-mkv');
});

it('uses the registered name when the device lists none', () => {
  expect(selectMimeType('mkv')).toBe('video/x-matroska');
});
