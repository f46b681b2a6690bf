import fs from 'node:fs';
import { CameraSession } from '@/features/camera/CameraSession';
import { startCamera } from '@/features/camera/startCamera';
import { writeFileBytes } from '@/services/files/fileBytes';
import { createTestRuntime, createTestServices } from '@/test/support/createTestServices';
import {
  addLocation,
  createQuadrantImage,
  describeImage,
  LOCATION_MARKER,
  readQuadrantColors,
} from '@/test/support/imageFixtures';

async function setUpSession(image = createQuadrantImage()) {
  const services = createTestServices();
  const outputs: Buffer[] = [];
  const session = new CameraSession(services, {
    maxPageCount: 5,
    getBaseName: (pageNumber) => `Scan ${pageNumber}`,
    onFinish: async (files) => void outputs.push(...files.map(({ uri }) => fs.readFileSync(new URL(uri)))),
  });
  services.filePicker.queueSelection({ name: 'photo.jpg', bytes: await image.jpeg().toBuffer() });
  await session.addPage();
  return { services, session, outputs, getPage: () => session.store.getState().pages[0]! };
}

it('turns a page clockwise by a quarter each time', async () => {
  const { session, outputs, getPage } = await setUpSession();
  await session.rotatePage(getPage());
  await session.rotatePage(getPage());
  await session.finish();
  expect(await readQuadrantColors(outputs[0]!)).toBe('yellow blue green red');
});

it('keeps the cropped pixels when the page is turned', async () => {
  const { session, outputs, getPage } = await setUpSession();
  session.cropPage(getPage(), { x: 60, y: 0, width: 60, height: 80 });
  await session.rotatePage(getPage());
  await session.finish();
  expect(await readQuadrantColors(outputs[0]!)).toBe('yellow green yellow green');
});

it('applies the EXIF orientation', async () => {
  const { session, outputs } = await setUpSession(createQuadrantImage().withMetadata({ orientation: 6 }));
  await session.finish();
  expect(await describeImage(outputs[0]!)).toBe('jpeg 80x120');
});

it('removes the location from a page that was not edited', async () => {
  const { session, outputs } = await setUpSession(addLocation(createQuadrantImage()));
  await session.finish();
  expect(outputs[0]!.includes(LOCATION_MARKER)).toBe(false);
});

it('keeps the page when a retake is cancelled', async () => {
  const { session, getPage } = await setUpSession();
  const page = getPage();
  await session.retakePage(page);
  expect(session.store.getState().pages).toEqual([page]);
});

it('keeps the earlier pages when the phone is full', async () => {
  const { services, session } = await setUpSession();
  services.fileStore.setFreeBytes(1000);
  services.filePicker.queueSelection({
    name: 'photo.jpg',
    bytes: await createQuadrantImage().jpeg().toBuffer(),
  });
  await session.addPage();
  expect(session.store.getState()).toMatchObject({ problem: 'notEnoughSpace', pages: [{ angleDegrees: 0 }] });
});

it('leaves no file when it is closed during a rotation', async () => {
  const { services, session, getPage } = await setUpSession();
  await Promise.all([session.rotatePage(getPage()), session.close()]);
  expect(services.fileStore.listNames('cache/temporary')).toEqual([]);
});

it('deletes at launch the photo that a killed app left with the picker', async () => {
  const runtime = await createTestRuntime();
  const { fileStore } = runtime.services;
  writeFileBytes(fileStore, 'cache/ImagePicker/photo.jpg', Uint8Array.of(1));
  await startCamera(runtime);
  expect(fileStore.listNames('cache/ImagePicker')).toEqual([]);
});
