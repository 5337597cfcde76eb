import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createApi } from '@/services/api/api';
import { addSyncedProject, getProject, syncDevices } from '@/stores/testing/projectSteps';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { signUpDevice } from '../../../dev/testing/launchStores';
import { createImage } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

test("the photoSource of a photo that the app's queue uploaded serves that photo", async () => {
  const size = { width: 64, height: 48 };
  const jpeg = await createImage(size.width, size.height).jpeg().toBuffer();
  const services = { ...createTestServices(), api: createApi({ baseUrl: server.baseUrl }) };
  services.photoFiles.readFile = async () => new Blob([jpeg], { type: 'image/jpeg' });
  const phone = await signUpDevice(services);
  const projectId = await addSyncedProject(phone);

  await phone.account.projectActions.setPhoto(projectId, 'file:///photo.jpg');
  await syncDevices(phone);

  const { uri, headers } = getProject(phone, projectId).photoSource;
  const response = await fetch(uri, { headers });
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject(size);
});
