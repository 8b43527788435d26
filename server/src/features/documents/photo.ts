import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import sharp from 'sharp';
import { z } from 'zod';
import { createId } from '../../database/ids';
import type { DocumentStore } from '../../documentStore';
import { ApiError } from '../../http/ApiError';

export const PHOTO_ERROR_CODES = ['unsupported_photo', 'photo_too_large'] as const;

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_INPUT_PIXELS = 52_000_000;
const MAX_STORED_SIDE_PIXELS = 2048;

// The setting is process-wide. It keeps uploads away from libvips' SVG, TIFF and HEIF parsers.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

export const photoFileSchema = z
  .custom<Buffer>(Buffer.isBuffer, 'must be a file')
  .meta({ type: 'string', format: 'binary' });

const parseMultipart = multer({
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single('file');

/** Reads a multipart body's text fields, and its part `file` as a Buffer, into `request.body`. */
export const parsePhotoUpload: RequestHandler = (request, response, next) =>
  parseMultipart(request, response, (error: unknown) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new ApiError('photo_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`));
    } else if (error) {
      next(new ApiError('malformed_request', 'the multipart body could not be parsed'));
    } else {
      request.body = { ...request.body, file: request.file?.buffer };
      next();
    }
  });

function rejectUndecodableFile(): never {
  throw new ApiError('unsupported_photo', 'file must be a complete JPEG, PNG or WebP image');
}

/** Returns an upright JPEG. sharp writes no metadata unless it is asked to. */
async function reencodePhoto(file: Buffer): Promise<Buffer> {
  if (file.length === 0) {
    rejectUndecodableFile();
  }
  // `metadata` reads only the header, so the size is checked before any pixel is decoded.
  const image = sharp(file, { limitInputPixels: false, failOn: 'truncated', autoOrient: true });
  const { width, height } = await image.metadata().catch(rejectUndecodableFile);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError('photo_too_large', `${width}x${height} exceeds ${MAX_INPUT_PIXELS} pixels`);
  }
  return image
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(rejectUndecodableFile);
}

/** Stores a re-encoded `file`, and deletes it again if `saveRecord` refuses it. */
export async function storePhoto<Result>(
  documentStore: DocumentStore,
  file: Buffer,
  saveRecord: (storagePath: string) => Promise<Result>,
): Promise<Result> {
  const storagePath = `${createId()}.jpg`;
  await documentStore.saveFile(storagePath, await reencodePhoto(file));
  try {
    return await saveRecord(storagePath);
  } catch (error) {
    // After any other error, such as a lost connection, the record may have been committed.
    if (error instanceof ApiError) {
      await documentStore.deleteFile(storagePath);
    }
    throw error;
  }
}
