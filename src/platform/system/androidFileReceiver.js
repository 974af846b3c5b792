import { File } from 'expo-file-system';
import { clearInitialURL } from 'expo-linking';
import { extensions } from 'mime-types';
import { getFileType } from '../../domain/fileTypes';
import { getFileName } from '../../domain/paths';
import { getSystemModule } from './getSystemModule';

/** A `file:` URI is refused: without a storage permission it could only name the app's own private files. */
const isContentUri = (uri) => Boolean(uri?.startsWith('content:'));

/** Galleries and messengers often give a name without an extension, which the MIME type then supplies. */
function getNameWithExtension(uri) {
  const name = getFileName(getSystemModule().getDisplayName(uri) ?? 'Video');
  if (getFileType(name)) return name;
  const names = (extensions[new File(uri).type] ?? []).map((extension) => `${name}.${extension}`);
  return names.find(getFileType) ?? name;
}

/** Android always hands over the original. */
const describeFile = (uri) => ({ path: getNameWithExtension(uri), uri, isTemporaryCopy: false });

/** @type {import('./createIncomingFiles').FileReceiver} */
export const androidFileReceiver = {
  describeSharedFiles: (uris) => uris.filter(isContentUri).map(describeFile),

  takeOpenedFiles(url) {
    if (!isContentUri(url)) return null;
    clearInitialURL();
    // The permission to read the file lasts as long as the activity.
    return { files: [describeFile(url)], release() {} };
  },
};
