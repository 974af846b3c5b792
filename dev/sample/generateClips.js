// Regenerates dev/public/sample/clips from the backdrops. Needs ffmpeg: node dev/sample/generateClips.js
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const catalog = require('./catalog.json');

const SAMPLE_DIRECTORY = path.join(__dirname, '../public/sample');

/** Returns chapters in ffmpeg's metadata format. An episode has an intro to skip. */
function formatChapters({ kind, runtimeMin }) {
  const durationSec = runtimeMin * 60;
  const starts =
    kind === 'series'
      ? [
          ['Cold open', 0],
          ['Intro', 20],
          ['Part 1', 80],
          ['Part 2', durationSec / 2],
          ['Credits', durationSec - 60],
        ]
      : [0, 0.12, 0.35, 0.6, 0.82].map((fraction, index) => [
          `Chapter ${index + 1}`,
          Math.round(durationSec * fraction),
        ]);
  const chapters = starts.map(
    ([name, startSec], index) =>
      `[CHAPTER]\nTIMEBASE=1/1\nSTART=${startSec}\nEND=${starts[index + 1]?.[1] ?? durationSec}\ntitle=${name}\n`,
  );
  return `;FFMETADATA1\n${chapters.join('')}`;
}

for (const title of catalog) {
  // A still picture at one frame per 4 s keeps a feature-length clip near 200 kB.
  const options = `-t ${title.runtimeMin * 60} -map 0:v -map_chapters 1 -vf scale=1280:720:out_range=tv,format=yuv420p,loop=-1:1,setpts=N*4/TB -r 1/4 -c:v libx264 -preset veryfast -bf 0 -qp 33 -g 450 -movflags +faststart`;
  execFileSync(
    'ffmpeg',
    [
      ...['-y', '-v', 'error', '-i', path.join(SAMPLE_DIRECTORY, `artwork/${title.slug}-backdrop.jpg`)],
      ...['-f', 'ffmetadata', '-i', 'pipe:0', ...options.split(' ')],
      path.join(SAMPLE_DIRECTORY, `clips/${title.slug}.mp4`),
    ],
    { input: formatChapters(title) },
  );
}
