import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { limitFreeSpace, type LimitedFileStore } from '@/dev/limitFreeSpace';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { readFileBytes, writeFileBytes } from '@/services/files/fileBytes';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';
import { JobError } from '@/services/jobs/JobError';
import { runJob, type JobObserver } from '@/services/jobs/runJob';
import { protectPdfSchema, rotationSchema } from '@/services/tools/optionSchemas';
import type { ToolDefinition } from '@/services/tools/ToolDefinition';

const MEBIBYTE = 1024 * 1024;

let rootDirectory: string;
let fileStore: LimitedFileStore;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dinpatra-run-job-'));
  fileStore = limitFreeSpace(createNodeFileStore(rootDirectory));
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

const copyTool: ToolDefinition = {
  id: 'rotatePdf',
  category: 'organize',
  icon: 'rotate-right',
  inputKind: 'pdf',
  inputMode: 'separate',
  minInputCount: 1,
  maxInputCount: 20,
  optionsSchema: rotationSchema,
  async runTool({ inputs: [input], createTemporaryPath, reportProgress }) {
    const outputPath = createTemporaryPath('pdf');
    await fileStore.copyFile(input.path, outputPath);
    if (input.name.startsWith('corrupt')) throw new JobError('corruptFile', 'no trailer');
    reportProgress(0.5);
    return [{ path: outputPath, format: 'pdf' }];
  },
};

function createInput(name: string, contents = '%PDF-1.7') {
  writeFileBytes(fileStore, `inputs/${name}`, Buffer.from(contents, 'latin1'));
  return { path: `inputs/${name}`, name };
}

function runCopyJob(
  inputs: { path: string; name: string }[],
  { options, observer, ...tool }: Partial<ToolDefinition> & { options?: object; observer?: JobObserver } = {},
) {
  const request = { tool: { ...copyTool, ...tool }, inputs, options, outputDirectory: 'outputs' };
  return runJob(request, { fileStore } as unknown as ProcessingServices, observer);
}

describe('outputs', () => {
  it('moves each output into outputDirectory with its size', async () => {
    const { state, outputs } = await runCopyJob([createInput('a.pdf')]);
    expect(state).toBe('done');
    expect(outputs).toEqual([
      { path: expect.stringMatching(/^outputs\/\w+\.pdf$/), format: 'pdf', sizeBytes: 8 },
    ]);
  });

  it('leaves the input unchanged', async () => {
    await runCopyJob([createInput('a.pdf')]);
    expect(Buffer.from(readFileBytes(fileStore, 'inputs/a.pdf')).toString()).toBe('%PDF-1.7');
  });

  it('leaves no file when the tool fails after writing', async () => {
    await runCopyJob([createInput('corrupt.pdf')]);
    expect([...fileStore.listNames('outputs'), ...fileStore.listNames('cache/temporary')]).toEqual([]);
  });

  it('keeps no output of an item when one of its outputs is missing', async () => {
    const runTool: ToolDefinition['runTool'] = async (context) => [
      ...(await copyTool.runTool(context)),
      { path: context.createTemporaryPath('pdf'), format: 'pdf' },
    ];
    const { error } = await runCopyJob([createInput('a.pdf')], { runTool });
    expect(error?.code).toBe('unexpected');
    expect(fileStore.listNames('outputs')).toEqual([]);
  });
});

describe('batch', () => {
  it('runs the other items when one fails', async () => {
    const { items } = await runCopyJob(['a.pdf', 'corrupt.pdf', 'b.pdf'].map((name) => createInput(name)));
    expect(items.map((item) => item.state)).toEqual(['done', 'failed', 'done']);
  });

  it('reports progress over all items', async () => {
    const onProgress = jest.fn();
    await runCopyJob([createInput('a.pdf'), createInput('b.pdf')], { observer: { onProgress } });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('keeps the finished items when cancelled', async () => {
    const controller = new AbortController();
    const observer = { signal: controller.signal, onItemEnd: async () => controller.abort() };
    const { state, items } = await runCopyJob([createInput('a.pdf'), createInput('b.pdf')], { observer });
    expect(state).toBe('cancelled');
    expect(items.map((item) => item.state)).toEqual(['done', 'cancelled']);
  });

  it('passes every input to one call of a combined tool', async () => {
    const runTool = jest.fn(copyTool.runTool);
    await runCopyJob([createInput('a.pdf'), createInput('b.pdf')], { inputMode: 'combined', runTool });
    expect(runTool.mock.calls.map(([{ inputs }]) => inputs.length)).toEqual([2]);
  });
});

describe('request checks', () => {
  it.each([
    [20, undefined],
    [21, 'invalidOptions'],
    [0, 'invalidOptions'],
  ])('with inputCount=%i gives error code %s', async (inputCount, expectedCode) => {
    const inputs = Array.from({ length: inputCount }, (_, index) => createInput(`${index}.pdf`));
    expect((await runCopyJob(inputs)).error?.code).toBe(expectedCode);
  });

  it('supplies the defaults of the schema', async () => {
    const runTool = jest.fn(copyTool.runTool);
    await runCopyJob([createInput('a.pdf')], { runTool });
    expect(runTool.mock.calls[0][0].options).toEqual({ angleDegrees: 90 });
  });

  it('keeps an invalid password out of the error message', async () => {
    const options = { newPassword: ['s3cret'] };
    const { error } = await runCopyJob([createInput('a.pdf')], { optionsSchema: protectPdfSchema, options });
    expect(error?.message).toBe('options of toolId=rotatePdf are invalid: path=newPassword rule=typeError');
  });

  it.each([
    ['an image named .pdf', '\x89PNG\r\n\x1a\n', 'unsupportedFormat'],
    ['an empty file', '', 'corruptFile'],
  ])('refuses %s', async (_, contents, expectedCode) => {
    expect((await runCopyJob([createInput('a.pdf', contents)])).error?.code).toBe(expectedCode);
  });

  it('fails with missingFile when the input is gone', async () => {
    expect((await runCopyJob([{ path: 'inputs/a.pdf', name: 'a.pdf' }])).error?.code).toBe('missingFile');
  });

  it.each([
    [200 * MEBIBYTE, undefined],
    [200 * MEBIBYTE + 1, 'fileTooLarge'],
  ])('with sizeBytes=%i gives error code %s', async (sizeBytes, expectedCode) => {
    const input = createInput('a.pdf');
    fs.truncateSync(path.join(rootDirectory, input.path), sizeBytes);
    expect((await runCopyJob([input], { runTool: async () => [] })).error?.code).toBe(expectedCode);
  });
});

describe('free space', () => {
  it('fails before the tool runs when space is low', async () => {
    const input = createInput('a.pdf');
    const runTool = jest.fn();
    fileStore.setFreeBytes(MEBIBYTE);
    expect((await runCopyJob([input], { runTool })).error?.code).toBe('notEnoughSpace');
    expect(runTool).not.toHaveBeenCalled();
  });

  it('attributes a failed write to the disk that filled during the job', async () => {
    const runTool: ToolDefinition['runTool'] = (context) => {
      fileStore.setFreeBytes(4);
      return copyTool.runTool(context);
    };
    expect((await runCopyJob([createInput('a.pdf')], { runTool })).error?.code).toBe('notEnoughSpace');
  });

  it('reports an unknown error as unexpected when space is left', async () => {
    const runTool = () => Promise.reject(new TypeError('undefined is not a function'));
    expect((await runCopyJob([createInput('a.pdf')], { runTool })).error?.code).toBe('unexpected');
  });
});
