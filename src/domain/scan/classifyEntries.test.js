import { classifyEntries } from './classifyEntries';

const classifyFiles = (...names) =>
  classifyEntries(
    'Home',
    names.map((name) => ({ name, isDirectory: false, sizeBytes: 1, modifiedAt: 2 })),
  );

it('keeps artwork and drops photos', () => {
  const { sidecars } = classifyFiles(
    'Trip.mov',
    'trip.JPG',
    'Trip-fanart.png',
    'Folder.jpg',
    'IMG_0001.jpg',
    'Trip-2.jpg',
  );
  expect(sidecars.map(({ name }) => name)).toEqual(['trip.JPG', 'Trip-fanart.png', 'Folder.jpg']);
});

it('takes a movie with "Sample" in its name for a video', () => {
  expect(classifyFiles('The Sample Room (2020).mkv').videos).toEqual([
    { path: 'Home/The Sample Room (2020).mkv', sizeBytes: 1, modifiedAt: 2 },
  ]);
});
