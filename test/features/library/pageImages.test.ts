import { createLibraryStore } from '@/features/library/libraryStore';
import { MAX_CACHED_PAGE_COUNT, PageImageSource } from '@/features/library/pageImages/PageImageSource';
import {
  createThumbnailStore,
  MAX_THUMBNAIL_COUNT,
  THUMBNAIL_DIRECTORY,
} from '@/features/library/thumbnailStore';
import { writeFileBytes } from '@/services/files/fileBytes';
import { TEMPORARY_DIRECTORY } from '@/services/files/temporaryFiles';
import { createTestRuntime } from '../../support/createTestServices';
import { addLibraryFile, createProtectedPdfBytes } from '../../support/libraryFixtures';

const FIRST_PAGE = { pageIndex: 0, maxDimensionPx: 30 };

async function setUpFile(bytes?: Uint8Array) {
  const runtime = await createTestRuntime();
  const file = await addLibraryFile(runtime, 'Notes.pdf', bytes);
  return { runtime, file, services: runtime.services, fileStore: runtime.services.fileStore };
}

describe('PageImageSource', () => {
  it('drops a request that is aborted while it waits', async () => {
    const { services, file } = await setUpFile();
    const pageImages = new PageImageSource(services, { path: file.uri });
    const controller = new AbortController();
    const requests = [
      pageImages.loadImage(FIRST_PAGE),
      pageImages.loadImage({ ...FIRST_PAGE, pageIndex: 1 }, controller.signal),
    ];
    controller.abort();
    expect(await Promise.all(requests)).toEqual([expect.objectContaining({ heightPx: 30 }), undefined]);
  });

  it('deletes the least recently used image past the limit', async () => {
    const { services, fileStore, file } = await setUpFile();
    const pageImages = new PageImageSource(services, { path: file.uri });
    const firstImage = await pageImages.loadImage(FIRST_PAGE);
    for (let index = 1; index <= MAX_CACHED_PAGE_COUNT; index++) {
      await pageImages.loadImage({ pageIndex: 0, maxDimensionPx: 30 + index });
    }
    expect(fileStore.getFileSize(firstImage!.path)).toBeNull();
  });

  it('deletes the decrypted copy and the images on close, also during a request', async () => {
    const { services, fileStore, file } = await setUpFile(await createProtectedPdfBytes('secret'));
    const pageImages = new PageImageSource(services, { path: file.uri, password: 'secret' });
    await pageImages.loadImage(FIRST_PAGE);
    await Promise.all([pageImages.loadImage({ ...FIRST_PAGE, pageIndex: 1 }), pageImages.close()]);
    expect(fileStore.listNames(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});

describe('thumbnailStore', () => {
  it('renders a file once across launches', async () => {
    const { runtime, services, file } = await setUpFile();
    const openDocument = jest.spyOn(services.pageRasterizer, 'openDocument');
    await createThumbnailStore(runtime).loadThumbnail(file.uri);
    await createThumbnailStore(runtime).loadThumbnail(file.uri);
    expect(openDocument).toHaveBeenCalledTimes(1);
  });

  it('keeps only the image of a temporary thumbnail, until its signal is aborted', async () => {
    const { runtime, fileStore, file } = await setUpFile(await createProtectedPdfBytes(''));
    const controller = new AbortController();
    await createThumbnailStore(runtime).loadTemporaryThumbnail(file.uri, controller.signal);
    expect(fileStore.listNames(TEMPORARY_DIRECTORY)).toEqual([expect.stringMatching(/\.jpg$/)]);
    controller.abort();
    expect(fileStore.listNames(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it('keeps at most 300 thumbnails', async () => {
    const { runtime, fileStore, file } = await setUpFile();
    for (let index = 0; index < MAX_THUMBNAIL_COUNT; index++) {
      writeFileBytes(fileStore, `${THUMBNAIL_DIRECTORY}/old${index}.pdf.jpg`, new Uint8Array(1));
    }
    await createThumbnailStore(runtime).loadThumbnail(file.uri);
    expect(fileStore.listNames(THUMBNAIL_DIRECTORY)).toHaveLength(300);
  });

  it('deletes the thumbnail of a deleted file', async () => {
    const { runtime, fileStore, file } = await setUpFile();
    await runtime.getStore(createThumbnailStore).loadThumbnail(file.uri);
    await runtime.getStore(createLibraryStore).deleteFiles([file.id]);
    expect(fileStore.listNames(THUMBNAIL_DIRECTORY)).toEqual([]);
  });
});
