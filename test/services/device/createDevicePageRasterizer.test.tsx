import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { createDevicePageRasterizer } from '@/services/device/createDevicePageRasterizer';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { RasterizeRequest } from '@/services/interfaces/PageRasterizer';

const mockDeleteFile = jest.fn();

jest.mock('@dariyd/react-native-pdf-page-image', () => ({
  open: jest.fn(),
  generate: jest.fn(),
  close: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { delete: () => mockDeleteFile(uri) };
  },
}));

const nativeModule = jest.mocked(PdfPageImage);
const PAGE_URI = 'file:///cache/page.jpg';
const ABSOLUTE_PATH = '/App Data/a.pdf';
const REQUEST: RasterizeRequest = {
  pageIndex: 2,
  dpi: 144,
  maxDimensionPx: 4096,
  outputFormat: 'jpg',
  outputPath: 'page.jpg',
};

function setUpRasterizer() {
  jest.clearAllMocks();
  nativeModule.generate.mockResolvedValue({ uri: PAGE_URI, width: 1190, height: 1684 });
  const fileStore = { getUri: (path: string) => `file:///App%20Data/${path}`, importFile: jest.fn() };
  const rasterizer = createDevicePageRasterizer(fileStore as unknown as FileStore);
  return { fileStore, openDocument: () => rasterizer.openDocument('a.pdf') };
}

it('opens a percent-decoded absolute path', async () => {
  await setUpRasterizer().openDocument();
  expect(nativeModule.open).toHaveBeenCalledWith(ABSOLUTE_PATH);
});

it('passes the scale, the format and the dimension limit', async () => {
  const pages = await setUpRasterizer().openDocument();
  expect(await pages.rasterizePage(REQUEST)).toEqual({ widthPx: 1190, heightPx: 1684 });
  expect(nativeModule.generate).toHaveBeenCalledWith(ABSOLUTE_PATH, 2, 2, {
    format: 'jpeg',
    quality: 88,
    maxDimension: 4096,
  });
});

it("imports the page and deletes the module's copy", async () => {
  const { fileStore, openDocument } = setUpRasterizer();
  await (await openDocument()).rasterizePage(REQUEST);
  expect(fileStore.importFile).toHaveBeenCalledWith(PAGE_URI, 'page.jpg');
  expect(mockDeleteFile).toHaveBeenCalledWith(PAGE_URI);
});

it('clears the native cache before it repeats a request', async () => {
  const pages = await setUpRasterizer().openDocument();
  await pages.rasterizePage(REQUEST);
  await pages.rasterizePage(REQUEST);
  expect(nativeModule.close.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.generate.mock.invocationCallOrder[1],
  );
});

it('closes a document only after a pending page is imported', async () => {
  const { fileStore, openDocument } = setUpRasterizer();
  const pages = await openDocument();
  await Promise.all([pages.rasterizePage(REQUEST), pages.close()]);
  expect(fileStore.importFile.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.close.mock.invocationCallOrder[0],
  );
});

it('keeps a document open until its last user closes it', async () => {
  const { openDocument } = setUpRasterizer();
  const [firstPages, secondPages] = await Promise.all([openDocument(), openDocument()]);
  await firstPages.close();
  await firstPages.close();
  expect(nativeModule.close).not.toHaveBeenCalled();
  await secondPages.close();
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

it('rejects a page of a closed document, which the module would reopen', async () => {
  const pages = await setUpRasterizer().openDocument();
  await pages.close();
  await expect(pages.rasterizePage(REQUEST)).rejects.toThrow('path=a.pdf is closed');
});

it('renders the next page after a failure', async () => {
  const pages = await setUpRasterizer().openDocument();
  nativeModule.generate.mockRejectedValueOnce(new Error('INTERNAL_ERROR'));
  const results = await Promise.allSettled([pages.rasterizePage(REQUEST), pages.rasterizePage(REQUEST)]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
