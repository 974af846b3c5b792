import { formatChannels, formatResolution } from '../../domain/describeTitle';
import { formatBytes, formatDuration, joinDetails } from '../../domain/format';
import { getLanguageName } from '../../domain/playback/languages';
import { formatCodec, getCodecFamily } from '../../domain/search/fileTraits';

const HDR_NAMES = { smpte2084: 'HDR10', 'arib-std-b67': 'HLG' };

const formatCodecName = (codec) => codec && formatCodec(getCodecFamily(codec));

/** Returns a file's length, picture, container and size on one line. */
export function summarizeFile(file) {
  return joinDetails(
    file.durationSec && formatDuration(file.durationSec),
    formatResolution(file),
    file.hdrTransfer && 'HDR',
    file.container.toUpperCase(),
    formatBytes(file.sizeBytes),
  );
}

/** Returns the `[label, value]` pairs that the file's headers state. */
export function listFileFacts(file) {
  const facts = [
    ['Format', file.container.toUpperCase()],
    ['Size', formatBytes(file.sizeBytes)],
    ['Length', file.durationSec && formatDuration(file.durationSec)],
    ['Resolution', file.width && `${file.width} × ${file.height}`],
    ['Video', joinDetails(formatCodecName(file.videoCodec), HDR_NAMES[file.hdrTransfer])],
    ...file.audioTracks.map(({ language, codec, channels }) => [
      'Audio',
      joinDetails(getLanguageName(language), formatCodecName(codec), channels && formatChannels(channels)),
    ]),
    [
      'Subtitles',
      file.subtitleTracks.map(({ language }) => getLanguageName(language) ?? 'Unnamed').join(', '),
    ],
    ['Chapters', file.chapters.length],
  ];
  return facts.filter(([, value]) => value);
}
