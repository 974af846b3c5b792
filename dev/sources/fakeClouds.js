import { getSampleUrl } from '../sample/getSampleUrl';
import { loadSampleClip, loadSampleFile } from '../sample/loadSampleClip';

const SUBTITLES = '1\n00:00:01,000 --> 00:00:08,000\nEleven nights, thirteen billion years.\n';

function createFile(load, url) {
  let bytes;
  return { url, loadBytes: async () => (bytes ??= await load()) };
}

function createText(text) {
  return createFile(() => new TextEncoder().encode(text));
}

/** The query makes the URL unique, so that the fake downloader can tell which file it names. */
function createVideo(slug, key = 'movie') {
  const url = `${getSampleUrl(`clips/${slug}.mp4`)}?cloudFile=${key}`;
  return createFile(() => loadSampleClip(slug, `cloud-${key}`), url);
}

function createPoster(slug) {
  return createFile(() => loadSampleFile(`artwork/${slug}-poster.jpg`));
}

function createSeries(directory, name, slug) {
  const episodes = [1, 2].flatMap((season) =>
    [1, 2, 3, 4].map((episode) => {
      const code = `S0${season}E0${episode}`;
      return [`${directory}/${name}/Season ${season}/${name} ${code}.mp4`, createVideo(slug, code)];
    }),
  );
  return { ...Object.fromEntries(episodes), [`${directory}/${name}/poster.jpg`]: createPoster(slug) };
}

/** Returns the four invented cloud services, each with its fixed files. */
export function listFakeClouds() {
  return [
    {
      brand: { type: 'cloudA', displayName: 'Nimbo Drive', tint: 'blue' },
      files: {
        'Documents/Notes.txt': createText('Buy popcorn.'),
        'Movies/Deep Field (2025)/Deep Field (2025).mp4': createVideo('deep-field'),
        'Movies/Deep Field (2025)/Deep Field (2025).en.srt': createText(SUBTITLES),
        'Movies/Deep Field (2025)/poster.jpg': createPoster('deep-field'),
        'Movies/Dust Kings (1972).mp4': createVideo('dust-kings'),
        'Movies/Dust Kings (1972)-sample.mp4': createVideo('dust-kings', 'sample'),
        'Movies/Ember & Ash (2020).mp4': createVideo('ember-and-ash'),
        'Movies/Harvest Moon (1994).mkv': createText('This is not a video.'),
        ...createSeries('Series', 'Copper Street', 'copper-street'),
      },
    },
    {
      brand: { type: 'cloudB', displayName: 'Cirrobox', tint: 'pink' },
      files: createSeries('TV', 'Night Desk', 'night-desk'),
    },
    {
      brand: { type: 'cloudC', displayName: 'Stratofile', tint: 'amber' },
      files: {
        'Films/Red Meridian (2022).mp4': createVideo('red-meridian'),
        'Films/Midnight Ferry (1957).mp4': createVideo('midnight-ferry'),
      },
    },
    {
      brand: { type: 'cloudD', displayName: 'Vaporkeep', tint: 'green' },
      files: {
        'Family/Fox and the Comet (2018).mp4': createVideo('fox-and-the-comet'),
        'Family/Trips/Lake Weekend.mp4': createVideo('wild-coasts'),
      },
    },
  ];
}
