import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { MultipartFile } from '@fastify/multipart';
import { ApiError } from '@potluck/contract/errors';
import type { FastifyRequest } from 'fastify';
import { createImageTooLargeError, throwStorageUnavailable } from './image-errors';

const MAX_QUOTED_FILE_NAME_LENGTH = 100;

export interface UploadedFile {
  contentHash: string;
  readContent(): Promise<Buffer>;
}

/** An operation calls it after its permission check, so a refused caller's body is never stored. */
export type UploadReceiver = <Result>(
  handleFile: (file: UploadedFile) => Promise<Result>,
) => Promise<Result>;

function createMalformedUploadError(): ApiError {
  return new ApiError(
    'INVALID_INPUT',
    'body must be complete multipart/form-data with a file in the field "file"',
  );
}

async function* readChunks({ file }: MultipartFile): AsyncGenerator<Buffer> {
  try {
    for await (const chunk of file) {
      if (file.truncated) break;
      yield chunk;
    }
  } catch {
    throw createMalformedUploadError();
  }
  if (file.truncated) throw createImageTooLargeError('bytes');
}

async function writeTemporaryFile(part: MultipartFile, handle: FileHandle): Promise<UploadedFile> {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of readChunks(part)) {
    hash.update(chunk);
    byteCount += chunk.length;
    await handle.appendFile(chunk);
  }
  return {
    contentHash: hash.digest('base64url'),
    readContent: async () => (await handle.read(Buffer.alloc(byteCount), 0, byteCount, 0)).buffer,
  };
}

/**
 * Uploads wait on disk, so memory does not grow with their number. The temporary file is unlinked
 * before it is written, so a killed process leaves no original behind.
 */
export function createUploadReceiver(request: FastifyRequest): UploadReceiver {
  function convertDiskError(error: unknown): never {
    if (error instanceof ApiError) throw error;
    throwStorageUnavailable(request.log, error);
  }
  return async (handleFile) => {
    const temporaryPath = path.join(tmpdir(), `potluck-upload-${randomUUID()}`);
    const handle = await open(temporaryPath, 'wx+', 0o600).catch(convertDiskError);
    let part: MultipartFile | undefined;
    try {
      await unlink(temporaryPath);
      // The parser never settles on a request that was aborted before it started.
      if (!request.raw.destroyed) part = await request.file().catch(() => undefined);
      if (part?.fieldname !== 'file') throw createMalformedUploadError();
      return await handleFile(await writeTemporaryFile(part, handle).catch(convertDiskError));
    } catch (error) {
      if (error instanceof ApiError && error.statusCode < 500 && part?.filename) {
        error.message = `file "${part.filename.slice(0, MAX_QUOTED_FILE_NAME_LENGTH)}": ${error.message}`;
      }
      throw error;
    } finally {
      // A browser reads the response only after it has sent the whole body.
      request.raw.unpipe().resume();
      await handle.close();
    }
  };
}
