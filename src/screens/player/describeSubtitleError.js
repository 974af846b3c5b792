const REASONS = {
  subtitleEmpty: 'The file is empty.',
  fileTooLarge: 'Subtitle files can be up to 20 MB.',
  subtitleEncoding: 'It isn’t text, or its encoding isn’t supported. Save it as UTF-8 and try again.',
  subtitleFormat: 'It has no SRT, VTT or ASS subtitles in it.',
  unreachable: 'Its source can’t be reached. Check your connection.',
  authExpired: 'Reconnect its source in Sources.',
  notFound: 'It has been moved or deleted.',
};

/** Returns the viewer's words for a subtitle file that could not be used. */
export function describeSubtitleError({ code, fileName }) {
  return { title: `Can’t use “${fileName}”`, message: REASONS[code] ?? 'The file couldn’t be read.' };
}
