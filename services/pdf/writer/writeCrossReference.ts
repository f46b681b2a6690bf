import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { OutputFile } from './OutputFile';
import { deflateStructure } from '../streams/deflateChunks';

const ROWS_PER_STEP = 1024;
const TYPE_WIDTH = 1;
const GENERATION_WIDTH = 2;
const PNG_UP_FILTER = 2;

/** One row of a cross-reference section, with the fields of ISO 32000 table 18. */
export interface CrossReferenceRow {
  objectNumber: number;
  /** 0 is free, 1 is in the file and 2 is in an object stream. */
  type: 0 | 1 | 2;
  offsetOrStreamNumber: number;
  generationOrIndex: number;
}

export const FIRST_ROW: CrossReferenceRow = {
  objectNumber: 0,
  type: 0,
  offsetOrStreamNumber: 0,
  generationOrIndex: 65535,
};

export interface CrossReferenceSection {
  /** Ordered by object number. */
  rows: CrossReferenceRow[];
  /** The lowest object number that the file does not use. */
  size: number;
  /** Serialized, without /Size. */
  trailerEntries: string;
}

/** Groups the rows into runs of consecutive object numbers. */
function groupSubsections(rows: CrossReferenceRow[]): { firstNumber: number; rows: CrossReferenceRow[] }[] {
  // A whole file has no gaps, and is spared a pass over all of its rows.
  if (rows[rows.length - 1]?.objectNumber === rows.length - 1) return [{ firstNumber: 0, rows }];
  const subsections: ReturnType<typeof groupSubsections> = [];
  let startIndex = 0;
  rows.forEach(({ objectNumber }, index) => {
    if (rows[index + 1]?.objectNumber === objectNumber + 1) return;
    subsections.push({
      firstNumber: objectNumber - (index - startIndex),
      rows: rows.slice(startIndex, index + 1),
    });
    startIndex = index + 1;
  });
  return subsections;
}

function formatTableRow({ type, offsetOrStreamNumber, generationOrIndex }: CrossReferenceRow): string {
  const generation = generationOrIndex === 0 ? '00000' : `${generationOrIndex}`.padStart(5, '0');
  return `${`${offsetOrStreamNumber}`.padStart(10, '0')} ${generation} ${type === 0 ? 'f' : 'n'} \n`;
}

export async function writeCrossReferenceTable(
  output: OutputFile,
  section: CrossReferenceSection,
  checkpoint: Checkpoint,
): Promise<void> {
  const startOffset = output.offset;
  output.writeText('xref\n');
  for (const { firstNumber, rows } of groupSubsections(section.rows)) {
    output.writeText(`${firstNumber} ${rows.length}\n`);
    for (let index = 0; index < rows.length; index += ROWS_PER_STEP) {
      output.writeText(
        rows
          .slice(index, index + ROWS_PER_STEP)
          .map(formatTableRow)
          .join(''),
      );
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    }
  }
  output.writeText(
    `trailer\n<</Size ${section.size}${section.trailerEntries}>>\nstartxref\n${startOffset}\n%%EOF\n`,
  );
}

/** Sets the bytewise difference of two big-endian fields that end before `endIndex`. Equal high bytes stay 0. */
function setDifference(bytes: Uint8Array, endIndex: number, value: number, previousValue: number): void {
  if (value === previousValue) return;
  bytes[endIndex - 1] = value - previousValue;
  setDifference(bytes, endIndex - 1, Math.floor(value / 256), Math.floor(previousValue / 256));
}

/** Each byte is stored as its difference from the row above, which deflates faster and smaller. */
function* encodeStreamChunks(rows: CrossReferenceRow[], offsetWidth: number): Generator<Uint8Array> {
  const rowLength = 1 + TYPE_WIDTH + offsetWidth + GENERATION_WIDTH;
  let previousRow: CrossReferenceRow = { ...FIRST_ROW, generationOrIndex: 0 };
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STEP) {
    const stepRows = rows.slice(startIndex, startIndex + ROWS_PER_STEP);
    const bytes = new Uint8Array(stepRows.length * rowLength);
    let endIndex = 0;
    for (const row of stepRows) {
      bytes[endIndex] = PNG_UP_FILTER;
      bytes[endIndex + 1] = row.type - previousRow.type;
      endIndex += rowLength;
      setDifference(
        bytes,
        endIndex - GENERATION_WIDTH,
        row.offsetOrStreamNumber,
        previousRow.offsetOrStreamNumber,
      );
      setDifference(bytes, endIndex, row.generationOrIndex, previousRow.generationOrIndex);
      previousRow = row;
    }
    yield bytes;
  }
}

/** The stream itself takes the object number `section.size`. */
export async function writeCrossReferenceStream(
  output: OutputFile,
  section: CrossReferenceSection,
  checkpoint: Checkpoint,
): Promise<void> {
  const { size, trailerEntries } = section;
  const startOffset = output.offset;
  const rows = section.rows.concat({
    objectNumber: size,
    type: 1,
    offsetOrStreamNumber: startOffset,
    generationOrIndex: 0,
  });
  const offsetWidth = Math.ceil(Math.max(startOffset, size).toString(16).length / 2);
  const bytes = await deflateStructure(encodeStreamChunks(rows, offsetWidth), checkpoint);
  const index = groupSubsections(rows).map(
    (subsection) => `${subsection.firstNumber} ${subsection.rows.length}`,
  );
  output.writeText(
    `${size} 0 obj\n<</Type/XRef/Size ${size + 1}/W[${TYPE_WIDTH} ${offsetWidth} ${GENERATION_WIDTH}]` +
      `/Index[${index.join(' ')}]${trailerEntries}/Filter/FlateDecode` +
      `/DecodeParms<</Predictor 12/Columns ${TYPE_WIDTH + offsetWidth + GENERATION_WIDTH}>>/Length ${bytes.length}>>\nstream\n`,
  );
  output.writeBytes(bytes);
  output.writeText(`\nendstream\nendobj\nstartxref\n${startOffset}\n%%EOF\n`);
}
