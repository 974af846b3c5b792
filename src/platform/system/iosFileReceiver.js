import { File, Paths } from 'expo-file-system';
import { getFileName } from '../../domain/paths';
import { getSystemModule } from './getSystemModule';

const getName = (uri) => decodeURIComponent(getFileName(uri));

/** iOS spells the app's directories with and without `/private`. */
const removePrivatePrefix = (uri) => uri.replace('file:///private/', 'file:///');
const isInDocuments = (uri) => removePrivatePrefix(uri).startsWith(removePrivatePrefix(Paths.document.uri));

/** @type {import('./createIncomingFiles').FileReceiver} */
export const iosFileReceiver = {
  // The share extension has copied the files. Some are gone if the app was ended while it imported them.
  describeSharedFiles: (uris) =>
    uris
      .filter((uri) => uri.startsWith('file:') && new File(uri).exists)
      .map((uri) => ({ path: getName(uri), uri, isTemporaryCopy: true })),

  takeOpenedFiles() {
    const openedFiles = getSystemModule().takeOpenedFiles();
    return {
      files: openedFiles
        // An original in the app's directory in Files is scanned where it is, so a copy would only take up space.
        .filter(({ uri, isInPlace }) => !(isInPlace && isInDocuments(uri)))
        // What else lies in Documents is the system's copy in Inbox. A file anywhere else may be an original.
        .map(({ uri }) => ({ path: getName(uri), uri, isTemporaryCopy: isInDocuments(uri) })),
      release: () => openedFiles.forEach(({ uri }) => getSystemModule().releaseOpenedFile(uri)),
    };
  },
};
