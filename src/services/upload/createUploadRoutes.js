import mime from 'mime-types';
import { z } from 'zod';

import uploadPage from '../../../web/generated/upload.json';
import { planUpload } from '../../domain/upload/planUpload';
import { createPageRoutes } from '../localServer/createPageRoutes';
import { HttpError } from '../localServer/HttpError';
import { readOffer } from './readOffer';

const selectionSchema = z.object({ paths: z.array(z.string()) });

/** The page loads nothing from elsewhere, so it shows only posters that are on the phone. */
const hasLocalPoster = (match) => match?.posterUri?.startsWith('file:') ?? false;

/** Leaves out the library's ids and the poster's location. */
function serializeUpload({ match, ...upload }) {
  return {
    ...upload,
    match: match && { name: match.name, description: match.description, hasPoster: hasLocalPoster(match) },
  };
}

/**
 * Returns the upload page and its API. Only the page's own files are served without a token.
 * @returns {import('../localServer/types').Route[]}
 */
export function createUploadRoutes({ guard, receiver, uploads, partialFiles, fileSystem, crypto }) {
  async function getStatus() {
    const freeBytes = await partialFiles.getFreeBytes();
    return { json: { freeBytes, uploads: uploads.getAll().map(serializeUpload) } };
  }

  async function planSelection(request) {
    const { paths } = await request.readJson(selectionSchema);
    return { json: { files: planUpload(paths) } };
  }

  async function createUpload(request) {
    const upload = await receiver.acceptOffer(await readOffer(request, crypto));
    return { status: 201, json: { upload: serializeUpload(upload) } };
  }

  async function appendChunk(request) {
    const offset = Number(request.query.offset);
    const { upload, isAppended } = await receiver.appendChunk(request.params.uploadId, offset, request);
    return { status: isAppended ? 200 : 409, json: { upload: serializeUpload(upload) } };
  }

  async function cancelUpload({ params }) {
    await receiver.cancelUpload(params.uploadId);
    return { status: 204 };
  }

  async function getPoster({ params }) {
    const { match } = receiver.getUpload(params.uploadId);
    if (!hasLocalPoster(match))
      throw new HttpError(404, 'notFound', `Upload has no poster: uploadId=${params.uploadId}`);
    const headers = { 'Content-Type': mime.lookup(match.posterUri) || 'application/octet-stream' };
    return { headers, body: await fileSystem.openReader(match.posterUri) };
  }

  return [
    ...createPageRoutes({ indexPath: '/', assetPath: '/upload', files: uploadPage }),
    guard.createSessionRoute('/upload/session'),
    ...guard.protect([
      { method: 'GET', path: '/upload/status', handle: getStatus },
      { method: 'POST', path: '/upload/plan', handle: planSelection },
      { method: 'POST', path: '/upload/files', handle: createUpload },
      { method: 'PATCH', path: '/upload/files/:uploadId', handle: appendChunk },
      { method: 'DELETE', path: '/upload/files/:uploadId', handle: cancelUpload },
      { method: 'GET', path: '/upload/files/:uploadId/poster', handle: getPoster },
    ]),
  ];
}
