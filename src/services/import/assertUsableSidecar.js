import { AppError } from '../../domain/AppError';
import { parseNfo } from '../../domain/metadata/parseNfo';

const TRIAL_EDGE_PX = 16;

/** Rejects with `invalidNfo` or `damagedImage` if the file at `path` could never describe a title. */
export async function assertUsableSidecar({ fileSystem, imageScaler, importStore }, type, path) {
  if (type === 'nfo' && parseNfo(await fileSystem.readFile(path)).length === 0) {
    throw new AppError('invalidNfo', `The NFO holds no record: path=${path}`);
  }
  if (type === 'image') {
    const uri = await imageScaler.scaleImage(fileSystem.getUri(path), TRIAL_EDGE_PX);
    if (!uri) throw new AppError('damagedImage', `Cannot decode the image: path=${path}`);
    await importStore.discardTemporaryCopy({ uri, isTemporaryCopy: true });
  }
}
