import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createDeviceFilePicker } from '@/services/device/createDeviceFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const filePicker = createDeviceFilePicker();
const CANCELLED = { canceled: true, assets: null } as const;
const PDF_OPTIONS = { mimeTypes: ['application/pdf'], maxFileCount: 20 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);
});

it('asks for documents without a cache copy', async () => {
  await filePicker.pickDocuments(PDF_OPTIONS);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/pdf'],
    multiple: true,
    copyToCacheDirectory: false,
  });
});

it('resolves to no files when the user cancels', async () => {
  expect(await filePicker.pickDocuments(PDF_OPTIONS)).toEqual([]);
});

it('reports an unknown size as null', async () => {
  const assets = [{ uri: 'content://documents/7', name: 'अंकपत्र.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect(await filePicker.pickDocuments(PDF_OPTIONS)).toEqual([
    { uri: 'content://documents/7', name: 'अंकपत्र.pdf', sizeBytes: null },
  ]);
});

it('asks the gallery for at most 100 original images in selection order', async () => {
  await filePicker.pickGalleryImages({ maxFileCount: 200 });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    quality: 1,
    allowsMultipleSelection: true,
    selectionLimit: 100,
    orderedSelection: true,
  });
});

it('names a gallery image without a fileName after its URI', async () => {
  const assets = [{ uri: 'file:///mock/cache/ImagePicker/a1.jpeg', width: 4, height: 3, fileSize: 9 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  expect(await filePicker.pickGalleryImages({ maxFileCount: 1 })).toMatchObject([{ name: 'a1.jpeg' }]);
});

it('does not open the camera without permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  expect(await filePicker.capturePhoto()).toBe('permissionDenied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it.each([
  ['cache', false],
  ['document', Platform.OS === 'android'],
] as const)('after releasing a file in the %s directory, exists=%s', (directoryName, expectedExistence) => {
  const file = new File(Paths[directoryName], 'picked.jpg');
  file.create();
  filePicker.releaseFile({ uri: file.uri, name: 'picked.jpg', sizeBytes: 0 });
  expect(file.exists).toBe(expectedExistence);
});
