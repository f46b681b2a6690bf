import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib/cjs';
import { createCorruptPdfInput, createPdfInput } from '../../support/toolInputs';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dinpatra-job-command-'));
const outputDirectory = path.join(directory, 'output');
let responses: { state: string; errorCode?: string; outputPaths: string[] }[];

beforeAll(async () => {
  const inputs = [
    await createPdfInput('a.pdf', 3),
    await createPdfInput('b.pdf', 4),
    createCorruptPdfInput('c.pdf'),
  ];
  for (const { name, bytes } of inputs) fs.writeFileSync(path.join(directory, name), bytes);
  const createRequest = (toolId: string, names: string[], options = {}) => ({
    toolId,
    inputPaths: names.map((name) => path.join(directory, name)),
    options,
    outputDirectory,
  });
  const requestsPath = path.join(directory, 'requests.json');
  const requests = [
    createRequest('mergePdf', ['a.pdf', 'b.pdf']),
    createRequest('rotatePdf', ['c.pdf', 'a.pdf']),
    createRequest('splitPdf', ['b.pdf'], { pageRanges: '1-3,4' }),
    createRequest('shredPdf', ['a.pdf']),
    createRequest('rotatePdf', ['missing.pdf']),
    null,
  ];
  fs.writeFileSync(requestsPath, JSON.stringify(requests));
  const commandArguments = [require.resolve('tsx/cli'), 'dev/job/main.ts', requestsPath];
  responses = JSON.parse(
    execFileSync(process.execPath, commandArguments, { encoding: 'utf8', stdio: 'pipe' }),
  );
});
afterAll(() => fs.rmSync(directory, { recursive: true }));

it('answers every request in order', () => {
  expect(responses.map(({ state, errorCode }) => errorCode ?? state)).toEqual([
    'done',
    'corruptFile',
    'done',
    'invalidOptions',
    'missingFile',
    'invalidOptions',
  ]);
});

it('writes the output into outputDirectory', async () => {
  const bytes = fs.readFileSync(path.join(outputDirectory, 'a.pdf'));
  expect((await PDFDocument.load(new Uint8Array(bytes))).getPageCount()).toBe(7);
});

it('numbers the output of a later request instead of overwriting', () => {
  expect(responses[1].outputPaths).toEqual([path.join(outputDirectory, 'a (2).pdf')]);
});

it('names several outputs by their labels', () => {
  expect(responses[2].outputPaths.map((outputPath) => path.basename(outputPath))).toEqual([
    'b 1-3.pdf',
    'b 4.pdf',
  ]);
});
