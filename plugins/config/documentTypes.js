// The files that Kinora offers to open. They cover the videos and subtitles of src/domain/fileTypes.js.

/** The types that iOS does not declare itself, under the identifiers that other players use. */
const IMPORTED_TYPES = [
  { id: 'org.matroska.mkv', name: 'Matroska video', parent: 'public.movie', extensions: ['mkv'] },
  { id: 'org.webmproject.webm', name: 'WebM video', parent: 'public.movie', extensions: ['webm'] },
  { id: 'com.adobe.flash.video', name: 'Flash video', parent: 'public.movie', extensions: ['flv'] },
  { id: 'app.kinora.srt', name: 'SubRip subtitles', parent: 'public.data', extensions: ['srt'] },
  {
    id: 'app.kinora.ssa',
    name: 'SubStation Alpha subtitles',
    parent: 'public.data',
    extensions: ['ass', 'ssa'],
  },
  { id: 'org.w3.webvtt', name: 'WebVTT subtitles', parent: 'public.text', extensions: ['vtt'] },
];

const IOS_DOCUMENT_TYPES = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Videos and subtitles',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['public.movie', ...IMPORTED_TYPES.map(({ id }) => id)],
    },
  ],
  UTImportedTypeDeclarations: IMPORTED_TYPES.map(({ id, name, parent, extensions }) => ({
    UTTypeIdentifier: id,
    UTTypeDescription: name,
    UTTypeConformsTo: [parent],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  })),
};

const ANDROID_MIME_TYPES = [
  'video/*',
  'application/x-matroska',
  'application/x-subrip',
  'text/vtt',
  'text/x-ssa',
  'text/x-ass',
];

/** File managers share a type that Android does not know, such as ASS subtitles, as a plain byte stream. */
const ANDROID_SHARE_MIME_TYPES = [...ANDROID_MIME_TYPES, 'application/octet-stream'];

module.exports = { ANDROID_MIME_TYPES, ANDROID_SHARE_MIME_TYPES, IOS_DOCUMENT_TYPES };
