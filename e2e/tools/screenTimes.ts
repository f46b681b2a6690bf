// A benchmark, run by `npm run bench:screens`: prints how long a tool takes to show its inputs and its result.
import { mkdirSync, writeFileSync } from 'node:fs';
import type { ToolId } from '@/constants/toolIds';
import { createPhoto } from '@/test/support/imageFixtures';
import { createPdfInput } from '@/test/support/toolInputs';
import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const TIMEOUT_MS = 90_000;

interface ToolCase {
  toolId: ToolId;
  inputCount: number;
  /** Of each PDF. Without it, the inputs are 12-megapixel photos. */
  pageCount?: number;
  setOptions?(app: PreviewApp): Promise<void>;
}

const CASES: ToolCase[] = [
  { toolId: 'convertImagesToPdf', inputCount: 2 },
  { toolId: 'convertImagesToPdf', inputCount: 200 },
  { toolId: 'compressImage', inputCount: 20 },
  { toolId: 'mergePdf', inputCount: 20, pageCount: 50 },
  { toolId: 'rotatePdf', inputCount: 20, pageCount: 50 },
  { toolId: 'addPageNumbers', inputCount: 1, pageCount: 1000 },
  { toolId: 'extractPages', inputCount: 1, pageCount: 1000, setOptions: (app) => app.press('Odd pages') },
  { toolId: 'splitPdf', inputCount: 1, pageCount: 1000, setOptions: (app) => app.press('Every page') },
  { toolId: 'convertPdfToImages', inputCount: 1, pageCount: 200 },
];

async function writeInputs(directory: string, { inputCount, pageCount }: ToolCase): Promise<string[]> {
  const bytes = pageCount
    ? (await createPdfInput('Notes', pageCount)).bytes
    : await createPhoto(4000, 3000).jpeg({ quality: 25 }).toBuffer();
  mkdirSync(directory, { recursive: true });
  return Array.from({ length: inputCount }, (_, index) => {
    const path = `${directory}/Input ${index + 1}.${pageCount ? 'pdf' : 'jpg'}`;
    writeFileSync(path, bytes);
    return path;
  });
}

async function measureSeconds(runStep: () => Promise<void>): Promise<string> {
  const startMs = performance.now();
  await runStep();
  return ((performance.now() - startMs) / 1000).toFixed(1);
}

test.beforeAll(() => console.log('| Tool and inputs | Pick, s | Run, s |\n| --- | --: | --: |'));

for (const toolCase of CASES) {
  const { toolId, inputCount, pageCount, setOptions } = toolCase;
  const title = `${toolId}, ${inputCount} × ${pageCount ? `${pageCount} pages` : '12 MP'}`;
  test(title, async ({ app, page }, { outputDir }) => {
    test.setTimeout(2 * TIMEOUT_MS);
    page.setDefaultTimeout(TIMEOUT_MS);
    const paths = await writeInputs(outputDir, toolCase);
    await app.launch();
    await app.navigate('Tool', { toolId });
    await app.press(/^Choose (a PDF|PDFs|an image|images)$/);
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('Files')]);
    const runButton = page.locator('[aria-label=Run]:not([aria-disabled=true])');
    const pickSeconds = await measureSeconds(async () => {
      await fileChooser.setFiles(paths);
      await runButton.waitFor();
    });
    await setOptions?.(app);
    const runSeconds = await measureSeconds(async () => {
      await runButton.click();
      await page.getByLabel('Save to Library').waitFor();
    });
    console.log(`| ${title} | ${pickSeconds} | ${runSeconds} |`);
  });
}
