import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { AppError } from '../../domain/AppError';
import { getFileName } from '../../domain/paths';

/** Resolves to the picker's assets; none if the viewer cancels. */
async function listAssets(pickerResult) {
  try {
    return (await pickerResult).assets ?? [];
  } catch (error) {
    if (!/permission|denied/i.test(`${error.code} ${error.message}`)) throw error;
    throw new AppError('permissionDenied', `The picker was refused access: code=${error.code}`, {
      cause: error,
    });
  }
}

/** Offers every type, because neither system knows MKV, NFO or subtitle files by a MIME type of their own. */
async function pickDocuments({ multiple }) {
  const assets = await listAssets(getDocumentAsync({ multiple, copyToCacheDirectory: false }));
  // iOS hands over a copy in the app's temporary directory; Android, the original.
  return assets.map(({ name, uri }) => ({ path: name, uri, isTemporaryCopy: Platform.OS === 'ios' }));
}

/** The system's photo picker needs no permission, and hands over copies in the app's cache. */
async function pickFromPhotos(options) {
  const assets = await listAssets(launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options }));
  return assets.map(({ fileName, uri }) => ({
    path: fileName ?? getFileName(uri),
    uri,
    isTemporaryCopy: true,
  }));
}

/** @returns {import('../../services/adapters').FilePicker} */
export function createFilePicker() {
  return {
    pickFiles: () => pickDocuments({ multiple: true }),
    pickFile: async () => (await pickDocuments({ multiple: false }))[0] ?? null,
    pickVideosFromPhotos: () => pickFromPhotos({ mediaTypes: 'videos', allowsMultipleSelection: true }),
    pickImage: async () => (await pickFromPhotos({ mediaTypes: 'images', quality: 0.9 }))[0] ?? null,
  };
}
