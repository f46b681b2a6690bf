import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { createDeviceImageCodec } from '@/services/device/createDeviceImageCodec';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { ImageTransform } from '@/services/interfaces/ImageCodec';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));

const RESULT_URI = 'file:///cache/ImageManipulator/result.jpg';
const TRANSFORM: ImageTransform = {
  inputPath: 'in.heic',
  outputPath: 'out.jpg',
  outputFormat: 'jpg',
  quality: 0.6,
};

function setUpCodec() {
  const steps: [string, unknown][] = [];
  const image = {
    width: 1000,
    height: 800,
    saveAsync: jest.fn().mockResolvedValue({ uri: RESULT_URI, width: 1000, height: 800 }),
    release: jest.fn(),
  };
  const context = {
    crop: (value: unknown) => steps.push(['crop', value]),
    rotate: (value: unknown) => steps.push(['rotate', value]),
    resize: (value: unknown) => steps.push(['resize', value]),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  const manipulate = (ImageManipulator.manipulate as jest.Mock).mockReset().mockReturnValue(context);
  const fileStore = {
    getUri: (path: string) => `file:///documents/${path}`,
    importFile: jest.fn(),
    deletePath: jest.fn(),
  };
  return {
    codec: createDeviceImageCodec(fileStore as unknown as FileStore),
    fileStore,
    manipulate,
    context,
    image,
    steps,
  };
}

it('loads the input by URI and imports the result', async () => {
  const { codec, manipulate, fileStore } = setUpCodec();
  expect(await codec.transformImage(TRANSFORM)).toEqual({ widthPx: 1000, heightPx: 800 });
  expect(manipulate).toHaveBeenCalledWith('file:///documents/in.heic');
  expect(fileStore.importFile).toHaveBeenCalledWith(RESULT_URI, 'out.jpg');
});

it.each([
  ['jpg', 'jpeg'],
  ['png', 'png'],
  ['webp', 'webp'],
] as const)('saves outputFormat=%s as %s', async (outputFormat, format) => {
  const { codec, image } = setUpCodec();
  await codec.transformImage({ ...TRANSFORM, outputFormat });
  expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.6 });
});

it('crops, rotates and resizes in that order', async () => {
  const { codec, steps } = setUpCodec();
  await codec.transformImage({
    ...TRANSFORM,
    cropBox: { x: 1, y: 2, width: 800, height: 1000 },
    angleDegrees: 90,
    size: { widthPx: 500, heightPx: 400 },
  });
  expect(steps).toEqual([
    ['crop', { originX: 1, originY: 2, width: 800, height: 1000 }],
    ['rotate', 90],
    ['resize', { width: 500, height: 400 }],
  ]);
});

it('reduces by halves on Android and in one step on iOS', async () => {
  const { codec, steps } = setUpCodec();
  await codec.transformImage({ ...TRANSFORM, size: { widthPx: 200, heightPx: 160 } });
  const finalStep = { width: 200, height: 160 };
  expect(steps.map(([, size]) => size)).toEqual(
    Platform.select({
      android: [{ width: 500, height: 400 }, { width: 250, height: 200 }, finalStep],
      ios: [finalStep],
    }),
  );
});

it("deletes the library's copy of the result", async () => {
  const { codec, fileStore } = setUpCodec();
  await codec.transformImage(TRANSFORM);
  expect(fileStore.deletePath).toHaveBeenCalledWith('cache/ImageManipulator');
});

it('releases the context and the image when saving fails', async () => {
  const { codec, context, image } = setUpCodec();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(codec.transformImage(TRANSFORM)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('decodes a second image only after the first is released', async () => {
  const { codec, context, manipulate } = setUpCodec();
  await Promise.all([codec.transformImage(TRANSFORM), codec.transformImage(TRANSFORM)]);
  expect(manipulate.mock.invocationCallOrder[1]).toBeGreaterThan(context.release.mock.invocationCallOrder[0]);
});
