/** Resolves to whether this device can play `fileId` from its own library right now. */
export async function hasOwnCopy(library, fileId) {
  try {
    return (await library.getPlayable(fileId)).availability === 'available';
  } catch (error) {
    if (error.code === 'notFound') return false;
    throw error;
  }
}
