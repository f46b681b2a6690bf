import fc from 'fast-check';
import type { Requirement } from '@/features/applications/checklist';
import { prepareDocument, type Preparation } from '@/features/applications/prepareDocument';
import { createLibraryStore } from '@/features/library/libraryStore';
import { createInputList } from '@/features/tools/inputs/createInputList';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import { createTestRuntime, createTestServices, type TestServices } from '@/test/support/createTestServices';
import {
  addLocation,
  createPhoto,
  createQuadrantImage,
  describeImage,
  LOCATION_MARKER,
  readQuadrantColors,
} from '@/test/support/imageFixtures';
import { listLibraryNames } from '@/test/support/libraryFixtures';
import { readPdf } from '@/test/support/pdf/readPdf';
import {
  createPdfInput,
  createPhotoInput,
  createProtectedPdfInput,
  createScanInput,
  type NamedBytes,
} from '@/test/support/toolInputs';
import { addChecklist, PHOTO } from './checklistFixtures';

interface RunOptions extends Partial<Pick<Preparation, 'cropSelection' | 'controller' | 'onProgress'>> {
  services?: TestServices;
  password?: string;
}

async function runPreparation(requirement: Requirement, sources: NamedBytes[], options: RunOptions = {}) {
  const { services = createTestServices(), password = '', ...overrides } = options;
  const runtime = await createTestRuntime(services);
  const { task, store, documents } = await addChecklist(runtime, { name: 'Item', requirement });
  const list = createInputList(runtime, undefined, 20);
  for (const { name, bytes } of sources) writeFileBytes(services.fileStore, name, bytes);
  await list.addFiles(sources.map(({ name }) => ({ name, path: name })));
  await list.unlockInputs(password);
  const [firstInput, ...otherInputs] = list.store.getState().inputs;
  const result = await prepareDocument(runtime, {
    task,
    document: documents[0]!,
    inputs: [firstInput!, ...otherInputs],
    controller: new AbortController(),
    onProgress: () => {},
    ...overrides,
  });
  const fileId = (await store.readDocuments(task.id))[0]!.fileId;
  const [file] = await runtime.getStore(createLibraryStore).getFiles(fileId ? [fileId] : []);
  const bytes = file ? readFileBytes(services.fileStore, file.uri) : new Uint8Array();
  return { runtime, services, result, fileId, bytes };
}

describe('an image requirement', () => {
  it('gives any reachable requirement its format, pixels and size', async () => {
    const photo = await createPhotoInput('a.jpg');
    const dimension = fc.integer({ min: 16, max: 120 });
    const requirements = fc.record({
      format: fc.constantFrom('jpg' as const, 'png' as const),
      widthPx: dimension,
      heightPx: dimension,
      minSizeKb: fc.integer({ min: 1, max: 58 }),
      maxSizeKb: fc.integer({ min: 60, max: 100 }),
    });
    await fc.assert(
      fc.asyncProperty(requirements, async (requirement) => {
        const { format, widthPx, heightPx, minSizeKb, maxSizeKb } = requirement;
        const { bytes } = await runPreparation(requirement, [photo]);
        expect(await describeImage(bytes)).toBe(
          `${format === 'jpg' ? 'jpeg' : 'png'} ${widthPx}x${heightPx}`,
        );
        expect(bytes.length).toBeGreaterThanOrEqual(minSizeKb * 1024);
        expect(bytes.length).toBeLessThanOrEqual(maxSizeKb * 1000);
      }),
      { seed: 8, numRuns: 12 },
    );
  });

  it('scales a crop from the picture on which it was chosen', async () => {
    const bytes = await createQuadrantImage(120, 80).png().toBuffer();
    const cropSelection = {
      cropBox: { x: 30, y: 0, width: 30, height: 20 },
      imageSize: { widthPx: 60, heightPx: 40 },
    };
    const run = await runPreparation({ format: 'png' }, [{ name: 'a.png', bytes }], { cropSelection });
    expect(await readQuadrantColors(run.bytes)).toBe('green green green green');
  });

  it('converts a PDF of one page', async () => {
    const { bytes } = await runPreparation(PHOTO, [await createPdfInput('a.pdf')]);
    expect(await describeImage(bytes)).toBe('jpeg 200x230');
  });

  it('leaves the document unchecked when the limit is unreachable', async () => {
    const run = await runPreparation({ ...PHOTO, format: 'png', minSizeKb: 1, maxSizeKb: 2 }, [
      await createPhotoInput('a.jpg'),
    ]);
    expect(run).toMatchObject({ fileId: null, result: { failure: { code: 'targetSizeUnreachable' } } });
  });

  it('refuses a result whose pixels differ from what the codec reported', async () => {
    const services = createTestServices();
    const { transformImage } = services.imageCodec;
    services.imageCodec.transformImage = async (transform) => {
      await transformImage({ ...transform, size: { widthPx: 199, heightPx: 230 } });
      return { widthPx: 200, heightPx: 230 };
    };
    const { result, runtime } = await runPreparation(PHOTO, [await createPhotoInput('a.jpg')], { services });
    expect([result, listLibraryNames(runtime)]).toMatchObject([{ mismatch: 'dimensions' }, []]);
  });
});

describe('a PDF requirement', () => {
  it('combines images and PDFs into one PDF', async () => {
    const sources = [
      await createPhotoInput('a.jpg'),
      await createPdfInput('b.pdf', 2),
      await createPhotoInput('c.jpg'),
    ];
    const { bytes } = await runPreparation({ format: 'pdf', maxSizeKb: 200 }, sources);
    expect((await readPdf(bytes)).pages).toHaveLength(4);
  });

  it('compresses a scan to the maximum', async () => {
    const { result, bytes } = await runPreparation({ format: 'pdf', maxSizeKb: 200 }, [
      await createScanInput('a.pdf'),
    ]);
    expect([result.state, bytes.length <= 200_000]).toEqual(['checked', true]);
  });

  it('pads a small PDF to the minimum and keeps its pages', async () => {
    const { bytes } = await runPreparation({ format: 'pdf', minSizeKb: 50 }, [
      await createPdfInput('a.pdf', 2),
    ]);
    expect([bytes.length, (await readPdf(bytes)).pages.length]).toEqual([51_200, 2]);
  });

  it('pads a small PDF that has junk after its end', async () => {
    const source = {
      name: 'a.pdf',
      bytes: Buffer.concat([(await createPdfInput('a.pdf')).bytes, Buffer.alloc(2000)]),
    };
    const { bytes } = await runPreparation({ format: 'pdf', minSizeKb: 50 }, [source]);
    expect([bytes.length, (await readPdf(bytes)).pages.length]).toEqual([51_200, 1]);
  });

  it('writes a protected PDF without its password', async () => {
    const source = await createProtectedPdfInput('a.pdf', 'secret');
    const { bytes } = await runPreparation({ format: 'pdf' }, [source], { password: 'secret' });
    expect((await readPdf(bytes)).pages).toHaveLength(2);
  });

  it('leaves out the location of a photo', async () => {
    const source = { name: 'a.jpg', bytes: await addLocation(createPhoto()).jpeg().toBuffer() };
    const { result, bytes } = await runPreparation({ format: 'pdf' }, [source]);
    expect([result.state, Buffer.from(bytes).includes(LOCATION_MARKER)]).toEqual(['checked', false]);
  });

  it('leaves no intermediate file', async () => {
    const sources = [await createPhotoInput('a.jpg'), await createPhotoInput('b.jpg')];
    const { runtime, services } = await runPreparation({ format: 'pdf', maxSizeKb: 100 }, sources);
    expect([listLibraryNames(runtime), services.fileStore.listNames('cache/temporary')]).toEqual([
      ['Item - Bank exam.pdf'],
      [],
    ]);
  });
});

it('is cancelled when its controller aborts', async () => {
  const controller = new AbortController();
  const run = await runPreparation(PHOTO, [await createPhotoInput('a.jpg')], {
    controller,
    onProgress: () => controller.abort(),
  });
  expect(run).toMatchObject({ fileId: null, result: { state: 'cancelled' } });
});

it('fails as interrupted when the app returns from the background', async () => {
  const services = createTestServices();
  function leaveAndReturn() {
    services.appLifecycle.setState('background');
    services.appLifecycle.setState('foreground');
  }
  const { result } = await runPreparation(PHOTO, [await createPhotoInput('a.jpg')], {
    services,
    onProgress: leaveAndReturn,
  });
  expect(result).toMatchObject({ failure: { code: 'interrupted' } });
});
