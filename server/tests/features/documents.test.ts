import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';
import { readSamplePhoto } from '../../dev/seed/sampleDocuments';
import { storePhoto } from '../../src/features/documents/photo';
import { listDocuments } from '../../src/features/documents/queries';
import { ApiError } from '../../src/http/ApiError';
import { createMerchant, database, dependencies, requestAs } from '../support/server';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const jpeg = await readSamplePhoto('selfie');
let merchant;

beforeEach(async () => {
  merchant = await createMerchant({ status: 'draft' });
});

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function uploadSelfie(file, session = merchant) {
  return requestAs(session)
    .post('/documents')
    .field('kind', 'selfie')
    .attach('file', file, 'photo.jpg');
}

async function readStoredMetadata() {
  const [document] = await listDocuments(database, merchant.id);
  return sharp(await dependencies.documentStore.readFile(document.storagePath)).metadata();
}

async function readPhotoAfterSaveError(error) {
  const saveRecord = vi.fn().mockRejectedValue(error);
  await expect(storePhoto(dependencies.documentStore, jpeg, saveRecord)).rejects.toBe(error);
  return dependencies.documentStore.readFile(saveRecord.mock.lastCall[0]);
}

it.each(['jpeg', 'png', 'webp'] as const)('stores a %s as a JPEG', async format => {
  await uploadSelfie(await createImage().toFormat(format).toBuffer()).expect(201);

  expect((await readStoredMetadata()).format).toBe('jpeg');
});

it('removes metadata', async () => {
  await uploadSelfie(
    await createImage()
      .withExif({ IFD0: { Make: 'Motorola' } })
      .jpeg()
      .toBuffer(),
  );

  expect((await readStoredMetadata()).exif).toBeUndefined();
});

it('rotates a photo as its metadata says', async () => {
  await uploadSelfie(await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());

  expect(await readStoredMetadata()).toMatchObject({ width: 20, height: 40 });
});

it.each([
  ['a PDF', Buffer.from('%PDF-1.7')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', await createImage().gif().toBuffer()],
  ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
  ['an empty file', Buffer.alloc(0)],
])('refuses %s', async (_description, file) => {
  expect((await uploadSelfie(file)).body.code).toBe('unsupported_photo');
});

it('accepts a file of exactly 10 MB', async () => {
  expect((await uploadSelfie(Buffer.concat([jpeg], TEN_MEGABYTES))).status).toBe(201);
});

it('refuses a file over 10 MB', async () => {
  const response = await uploadSelfie(Buffer.concat([jpeg], TEN_MEGABYTES + 1));

  expect(response.body.code).toBe('photo_too_large');
});

it('refuses a small file with too many pixels', async () => {
  const response = await uploadSelfie(await createImage(7_300, 7_300).jpeg().toBuffer());

  expect(response.body.code).toBe('photo_too_large');
});

it('refuses a request without a file', async () => {
  const response = await requestAs(merchant).post('/documents').field('kind', 'selfie');

  expect(response.body.fieldErrors).toEqual([{ field: 'file', code: 'invalid_value' }]);
});

it('lists only the latest photo of a kind', async () => {
  await uploadSelfie(jpeg);
  const { body: latestDocument } = await uploadSelfie(jpeg);

  expect((await requestAs(merchant).get('/documents')).body.items).toEqual([latestDocument]);
});

it('deletes the file of a replaced photo', async () => {
  await uploadSelfie(jpeg);
  const [{ storagePath }] = await listDocuments(database, merchant.id);

  await uploadSelfie(jpeg);

  await expect(dependencies.documentStore.readFile(storagePath)).rejects.toThrow('ENOENT');
});

it.each(['pending_review', 'active'])('keeps the photos of a %s merchant', async status => {
  const response = await uploadSelfie(jpeg, await createMerchant({ status }));

  expect(response.body.code).toBe('application_not_editable');
});

it('deletes the file of a refused photo', async () => {
  const refusal = new ApiError('application_not_editable', 'merchant status is active');

  await expect(readPhotoAfterSaveError(refusal)).rejects.toThrow('ENOENT');
});

it('keeps the file when the outcome of the commit is unknown', async () => {
  const photo = await readPhotoAfterSaveError(new Error('Connection terminated unexpectedly'));

  expect((await sharp(photo).metadata()).format).toBe('jpeg');
});
