import { subHours } from 'date-fns/subHours';
import { inspectFile } from '@/features/library/importFiles';
import { createLibraryStore } from '@/features/library/libraryStore';
import { writeFileBytes } from '@/services/files/fileBytes';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { FilePath } from '@/services/interfaces/FileStore';
import { POINTS_PER_INCH } from '@/services/interfaces/PageRasterizer';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { createCheckpoint } from '@/services/jobs/createCheckpoint';
import { withPdfDocument } from '@/services/pdf/reader/openPdfDocument';
import { writePdf } from '@/services/pdf/writer/writePdf';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { drawSamplePdf, type SampleDocument } from './drawSamplePdf';
import { drawLandscape, drawPortrait, drawSignature } from './drawSamplePictures';

interface SampleFile {
  name: string;
  ageHours: number;
  drawPdf(): Promise<Uint8Array>;
  password?: string;
  isRecent?: boolean;
}

function defineDocument(
  title: string,
  headings: string[],
  color: SampleDocument['color'],
  seed: number,
): SampleFile['drawPdf'] {
  return () => drawSamplePdf({ title, headings, color, seed });
}

const listHeadings = (label: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${label} ${index + 1}`);

const SAMPLE_FILES: SampleFile[] = [
  {
    name: 'Marksheets merged.pdf',
    ageHours: 1,
    isRecent: true,
    drawPdf: defineDocument('Statement of marks', listHeadings('Semester', 7), [0.1, 0.27, 0.6], 0),
  },
  { name: 'Passport photo.jpg', ageHours: 2, isRecent: true, drawPdf: drawPortrait },
  {
    name: 'राजव्यवस्था नोट्स.pdf',
    ageHours: 20,
    isRecent: true,
    drawPdf: defineDocument('Polity notes', listHeadings('Chapter', 24), [0.02, 0.48, 0.37], 2),
  },
  {
    name: 'Bank statement.pdf',
    ageHours: 26,
    password: 'sample',
    drawPdf: defineDocument('Account statement', listHeadings('Month', 3), [0.3, 0.3, 0.36], 1),
  },
  {
    name: 'Study plan final.pdf',
    ageHours: 70,
    isRecent: true,
    drawPdf: defineDocument('Study plan', listHeadings('Week', 4), [0.76, 0.27, 0.05], 4),
  },
  { name: 'Signature.png', ageHours: 96, drawPdf: drawSignature },
  {
    name: 'Study plan draft.pdf',
    ageHours: 150,
    drawPdf: defineDocument('Study plan (draft)', listHeadings('Week', 2), [0.76, 0.27, 0.05], 1),
  },
  { name: 'Sunrise at the hills.jpg', ageHours: 200, isRecent: true, drawPdf: drawLandscape },
  {
    name: 'Mock test 3, answers and explanations compressed.pdf',
    ageHours: 400,
    drawPdf: defineDocument('Mock test 3', listHeadings('Section', 12), [0.45, 0.2, 0.8], 3),
  },
];

/** Writes the sample as a PDF, an encrypted PDF or an image. */
async function writeSample(
  services: ProcessingServices,
  { name, drawPdf, password }: SampleFile,
): Promise<FilePath> {
  const path = createTemporaryPath('pdf');
  writeFileBytes(services.fileStore, path, await drawPdf());
  if (name.endsWith('.pdf') && !password) return path;
  const outputPath = createTemporaryPath(name.slice(-3));
  if (password) {
    const job = { services, checkpoint: createCheckpoint() };
    await withPdfDocument(job, { path }, (pdf) => writePdf(job, pdf, outputPath, { password }));
  } else {
    const picture = await services.pageRasterizer.openDocument(path);
    const outputFormat = name.endsWith('.png') ? 'png' : 'jpg';
    await picture.rasterizePage({
      pageIndex: 0,
      dpi: POINTS_PER_INCH,
      maxDimensionPx: 1200,
      outputFormat,
      outputPath,
    });
    await picture.close();
  }
  services.fileStore.deletePath(path);
  return outputPath;
}

export async function addLibrarySamples(runtime: AppRuntime): Promise<void> {
  const { services } = runtime;
  const library = runtime.getStore(createLibraryStore);
  for (const sample of [...SAMPLE_FILES].reverse()) {
    const { file } = await inspectFile(services, await writeSample(services, sample), sample.name);
    const createdAt = subHours(services.clock.getNow(), sample.ageHours).toISOString();
    const [addedFile] = await library.addFiles([{ ...file, createdAt }]);
    if (addedFile && sample.isRecent) await library.markOpened(addedFile.id);
  }
}
