import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { AppError, getErrorCode, type ErrorCode } from '@/lib/domain/errors';
import { idSchema } from '@/lib/schemas/common';
import { assertAccess } from '../../functions/src/access';
import type { Caller, ServerContext } from '../../functions/src/context';
import { readDocument } from '../../functions/src/database';
import { requireReadableMedia, requireWritableMedia } from '../../functions/src/media/mediaAccess';
import { releaseMedia } from '../../functions/src/media/releaseMedia';
import { getMediaPath } from './mediaDirectory';
import { createSignedPath, isSignatureValid } from './signedUrls';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  'invalid-input': 400,
  'signed-out': 401,
  'no-access': 403,
};

function parseFileId(value: unknown): string {
  const result = idSchema.safeParse(value);
  if (!result.success) throw new AppError('invalid-input', 'id does not match idSchema');
  return result.data;
}

async function authenticateRequest(context: ServerContext, request: Request): Promise<Caller> {
  const idToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  const claims = await context.auth.verifyIdToken(idToken).catch((cause) => {
    throw new AppError('signed-out', 'The ID token is not valid', { cause });
  });
  return { userId: claims.uid, authenticatedAt: claims.auth_time * 1000 };
}

async function storeUpload(
  context: ServerContext,
  caller: Caller,
  fileId: string,
  request: Request,
): Promise<void> {
  const { bytes } = await requireWritableMedia(context, caller, fileId);
  // Node reads exactly Content-Length bytes, and fails the stream when fewer arrive.
  if (request.get('Content-Length') !== String(bytes))
    throw new AppError('invalid-input', `Content-Length must equal the ${bytes} reserved bytes`);

  const mediaPath = getMediaPath(fileId);
  const temporaryPath = `${mediaPath}.${randomUUID()}.partial`;
  try {
    await pipeline(request, createWriteStream(temporaryPath));
    if (!existsSync(mediaPath)) await rename(temporaryPath, mediaPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }

  // The reservation may have been removed during the upload.
  const status = (await readDocument(context, 'media', fileId))?.status ?? 'failed';
  if (status === 'failed') await rm(mediaPath, { force: true });
  assertAccess(status !== 'failed');
}

const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  // The client closed the connection during an upload, so there is nobody to answer.
  if (error.code === 'ECONNRESET') return;
  const code = error.type === 'entity.parse.failed' ? 'invalid-input' : getErrorCode(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status) response.status(status).json({ code });
  else next(error);
};

/** Holds the media directory for every member's device, and checks access as a real store must. */
export function createMediaServer(context: ServerContext): Express {
  return express()
    .use(cors({ maxAge: 3600 }))
    .put('/files/:id', async (request, response) => {
      await storeUpload(
        context,
        await authenticateRequest(context, request),
        parseFileId(request.params.id),
        request,
      );
      response.sendStatus(204);
    })
    .delete('/files/:id', async (request, response) => {
      await releaseMedia(context, await authenticateRequest(context, request), {
        fileIds: [parseFileId(request.params.id)],
      });
      response.sendStatus(204);
    })
    .post('/urls', express.json(), async (request, response) => {
      const { id } = await requireReadableMedia(
        context,
        await authenticateRequest(context, request),
        parseFileId(request.body?.id),
      );
      assertAccess(existsSync(getMediaPath(id)));
      response.json({ path: createSignedPath(id, Date.now()) });
    })
    .get('/files/:id', async (request, response) => {
      const fileId = parseFileId(request.params.id);
      assertAccess(
        isSignatureValid(
          fileId,
          String(request.query.expiresAt),
          String(request.query.signature),
          Date.now(),
        ),
      );
      const media = await readDocument(context, 'media', fileId);
      assertAccess(media && existsSync(getMediaPath(fileId)));
      response.sendFile(getMediaPath(fileId), {
        dotfiles: 'allow',
        headers: {
          'Content-Type': media.contentType,
          'Cache-Control': 'private, max-age=900',
          'X-Content-Type-Options': 'nosniff',
        },
      });
    })
    .use(handleError);
}
