/** The registered MIME type of each container first, then the names that TVs use for it. */
const MIME_TYPES_BY_CONTAINER = {
  // Renderers that are built on GStreamer list MP4 only under the name of its parent format.
  mp4: ['video/mp4', 'video/quicktime'],
  m4v: ['video/mp4', 'video/x-m4v', 'video/quicktime'],
  mov: ['video/quicktime', 'video/mp4'],
  mkv: ['video/x-matroska', 'video/x-mkv', 'video/matroska'],
  webm: ['video/webm'],
  avi: ['video/x-msvideo', 'video/avi', 'video/msvideo', 'video/divx', 'video/x-divx'],
  ts: ['video/mp2t', 'video/mpeg', 'video/mpegts'],
  m2ts: ['video/mp2t', 'video/vnd.dlna.mpeg-tts'],
  mts: ['video/mp2t', 'video/vnd.dlna.mpeg-tts'],
  mpg: ['video/mpeg'],
  mpeg: ['video/mpeg'],
  wmv: ['video/x-ms-wmv', 'video/x-ms-asf'],
  flv: ['video/x-flv'],
  ogv: ['video/ogg'],
  '3gp': ['video/3gpp'],
};

/** Returns the containers that a device opens, given the lower-case MIME types that it accepts. */
export function listAcceptedContainers(acceptedMimeTypes) {
  return Object.keys(MIME_TYPES_BY_CONTAINER).filter((container) =>
    MIME_TYPES_BY_CONTAINER[container].some((mimeType) => acceptedMimeTypes.includes(mimeType)),
  );
}

/** Returns the MIME type of `container`, under the name that the device uses if it has one. */
export function selectMimeType(container, acceptedMimeTypes = []) {
  const mimeTypes = MIME_TYPES_BY_CONTAINER[container] ?? ['application/octet-stream'];
  return mimeTypes.find((mimeType) => acceptedMimeTypes.includes(mimeType)) ?? mimeTypes[0];
}
