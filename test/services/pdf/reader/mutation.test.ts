import fc from 'fast-check';
import { buildPdf, packObjects, toBytes, toText } from '@/test/support/pdf/buildPdf';
import { buildScanPdf, createFormLayout, LINKED_LAYOUT, TAGGED_LAYOUT } from '@/test/support/pdf/fixtures';
import { runPdfTool } from '@/test/support/pdf/runPdfTool';

const CASE_COUNT = Number(process.env.PDF_MUTATION_CASE_COUNT ?? 300);
const TIMEOUT_PER_CASE_MS = 400;
const TOKENS = [
  '<<',
  '>>',
  '[',
  ']',
  '(',
  ')',
  '<',
  '%',
  '/',
  '-1',
  '0',
  '1.5',
  '99999999999',
  'null',
  'stream',
  'endobj',
  '1 0 R',
  '2 0 R',
  '11 0 R',
  '100 0 R',
];

type Mutation = (text: string) => string;

function createSplice(fraction: number, length: number, replacement: string): Mutation {
  return (text) => {
    const index = Math.floor(fraction * text.length);
    return text.slice(0, index) + replacement + text.slice(index + length);
  };
}

/** Replacing a whole value keeps the file parseable, so the mutation reaches the page copier. */
function createValueReplacement(fraction: number, replacement: string): Mutation {
  return (text) => {
    const matches = [...text.matchAll(/\d+ 0 R|\/\w+|\d+/g)];
    const match = matches[Math.floor(fraction * matches.length)];
    if (!match) return text;
    return (
      text.slice(0, match.index) +
      replacement.padEnd(match[0].length) +
      text.slice(match.index + match[0].length)
    );
  };
}

// fast-check favours small and boundary values, and offsets need to be uniform.
const fractionArbitrary = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);
const tokenArbitrary = fc.constantFrom(...TOKENS);
const mutationArbitrary = fc.oneof(
  fc
    .tuple(fractionArbitrary, fc.nat(255))
    .map(([fraction, byte]) => createSplice(fraction, 1, String.fromCharCode(byte))),
  fc.tuple(fractionArbitrary, fc.nat(40), tokenArbitrary).map((values) => createSplice(...values)),
  {
    weight: 3,
    arbitrary: fc.tuple(fractionArbitrary, tokenArbitrary).map((values) => createValueReplacement(...values)),
  },
);

const REQUESTS = [
  ['mergePdf', 2, {}],
  ['splitPdf', 1, { pageRanges: '1,2' }],
  ['rotatePdf', 1, {}],
] as const;

it(
  'ends every mutated file in a result or a coded error',
  async () => {
    const plainFiles = [
      ...[LINKED_LAYOUT, TAGGED_LAYOUT, createFormLayout('A')].map(buildPdf),
      buildScanPdf(2, 8),
    ];
    const texts = [...plainFiles, await packObjects(plainFiles[0])].map(toText);
    const mutatedTextArbitrary = fc
      .tuple(fc.constantFrom(...texts), fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }))
      .map(([text, mutations]) => mutations.reduce((mutatedText, mutate) => mutate(mutatedText), text));
    await fc.assert(
      fc.asyncProperty(
        mutatedTextArbitrary,
        fc.constantFrom(...REQUESTS),
        async (text, [toolId, inputCount, options]) => {
          const input = toBytes(text);
          const { error } = await runPdfTool(toolId, Array(inputCount).fill(input), { options });
          expect(error?.code === 'unexpected' ? error.message : undefined).toBeUndefined();
        },
      ),
      { seed: 1, numRuns: CASE_COUNT },
    );
  },
  CASE_COUNT * TIMEOUT_PER_CASE_MS,
);
