import sharp from 'sharp';
import { expect, it } from 'vitest';

import { describeError, signUp } from './support/apiClient';
import { createImage, JPEG } from './support/fixtures';
import { setUpTestServer } from './support/setUpTestServer';

const maker = await signUp(await setUpTestServer());
const project = await maker.createProject();

async function uploadAndDownload(image) {
  const { photoUrl } = (await maker.uploadPhoto(project.id, await image.jpeg().toBuffer())).body;
  const { body, contentType } = await maker.get(photoUrl);
  return { contentType, ...(await sharp(body).metadata()) };
}

/** Rewrites the size in the start-of-frame header, which avoids encoding a huge image. */
function setDeclaredSize(jpeg: Buffer, width: number, height: number) {
  const patchedJpeg = Buffer.from(jpeg);
  const headerOffset = patchedJpeg.indexOf(Buffer.from([0xff, 0xc0]));
  patchedJpeg.writeUInt16BE(height, headerOffset + 5);
  patchedJpeg.writeUInt16BE(width, headerOffset + 7);
  return patchedJpeg;
}

it('serves an upload as a JPEG', async () => {
  expect(await uploadAndDownload(createImage(40, 20))).toMatchObject({
    contentType: 'image/jpeg',
    width: 40,
    height: 20,
  });
});

it('removes the GPS position', async () => {
  const image = createImage().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });
  expect(await uploadAndDownload(image)).not.toHaveProperty('exif');
});

it('applies the EXIF orientation', async () => {
  const image = createImage(40, 20).withMetadata({ orientation: 6 });
  expect(await uploadAndDownload(image)).toMatchObject({ width: 20, height: 40 });
});

it('scales the longer side down to 1600 pixels', async () => {
  expect(await uploadAndDownload(createImage(3200, 100))).toMatchObject({
    width: 1600,
    height: 50,
  });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a truncated JPEG', JPEG.subarray(0, 100)],
  ['a PNG', await createImage().png().toBuffer()],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('returns 400 for %s', async (_title, bytes) => {
  expect(await maker.uploadPhoto(project.id, bytes)).toMatchObject(
    describeError(400, 'invalid_photo'),
  );
});

it('returns 400 for a body that is not multipart', async () => {
  const response = await maker.post(`/projects/${project.id}/photo`, { photo: 'text' });
  expect(response).toMatchObject(describeError(400, 'invalid_photo'));
});

it.each([
  ['more than 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['more than 50 megapixels', setDeclaredSize(JPEG, 10_000, 5001)],
])('returns 413 for %s', async (_title, bytes) => {
  expect(await maker.uploadPhoto(project.id, bytes)).toMatchObject(
    describeError(413, 'photo_too_large'),
  );
});
