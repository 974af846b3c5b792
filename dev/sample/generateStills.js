// Regenerates the episode stills as crops of each series' backdrop. Needs ffmpeg: node dev/sample/generateStills.js
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const catalog = require('./catalog.json');

const ARTWORK_DIRECTORY = path.join(__dirname, '../public/sample/artwork');

/** Top left corners of 640 x 360 crops of a 1280 x 720 backdrop. */
const CROP_ORIGINS = ['320:20', '40:300', '600:140', '320:350', '60:120', '320:330', '620:320', '300:120'];

for (const { slug, seasons = [] } of catalog) {
  const codes = seasons.flatMap(({ season, episodes }) =>
    episodes.map(({ number }) => `s${season}e${number}`),
  );
  for (const [index, code] of codes.entries()) {
    execFileSync('ffmpeg', [
      ...['-y', '-v', 'error', '-i', path.join(ARTWORK_DIRECTORY, `${slug}-backdrop.jpg`)],
      ...['-vf', `crop=640:360:${CROP_ORIGINS[index]}`, '-q:v', '6'],
      path.join(ARTWORK_DIRECTORY, `${slug}-${code}.jpg`),
    ]);
  }
}
