import { formatBytes, formatCount } from '../../domain/format';

/** Returns the reason why one file was not imported, in the viewer's words. */
export function describeImportFailure({ code, details }) {
  switch (code) {
    case 'unsupportedType':
      return 'Not a video, subtitle or poster that Kinora can use.';
    case 'unsupportedContainer':
      return 'This file isn’t in a video format that Kinora can read.';
    case 'damagedMedia':
      return 'This file is damaged or incomplete.';
    case 'invalidNfo':
      return 'This NFO holds no movie or episode details.';
    case 'damagedImage':
      return 'This picture is damaged, or isn’t a picture.';
    case 'insufficientSpace':
      return details?.sizeBytes
        ? `Not enough space. It needs ${formatBytes(details.sizeBytes)} and ${formatBytes(details.freeBytes)} is free.`
        : 'Not enough space on this device.';
    case 'fileTooLarge':
      return `Larger than the limit of ${formatBytes(details.maxBytes)}.`;
    case 'permissionDenied':
      return 'Kinora wasn’t allowed to read this file.';
    case 'systemFile':
      return 'A hidden system file, not a video.';
    case 'sample':
      return 'A sample clip, so it was left out.';
    default:
      return 'It couldn’t be copied. Try again.';
  }
}

/** Returns one sentence about what an ImportResult added. */
export function describeImportOutcome({ imported, isCancelled }) {
  const videos = imported.filter(({ type }) => type === 'video');
  const newVideos = videos.filter(({ isNew }) => isNew);
  if (isCancelled)
    return newVideos.length > 0
      ? `Stopped after adding ${formatCount(newVideos.length, 'video')}`
      : 'Stopped. Nothing was added';
  if (newVideos.length > 0) return `Added ${formatCount(newVideos.length, 'video')}`;
  if (videos.length > 0) return 'Already in your library';
  return imported.length > 0 ? `Added ${formatCount(imported.length, 'file')}` : 'Nothing was added';
}
