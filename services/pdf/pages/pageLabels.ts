import type { PDFDict, PDFObject } from 'pdf-lib/cjs';
import { getEntry, getNumber, resolveDict, setEntry } from '../objects';
import { buildTree, NUMBER_TREE, readTree } from '../trees';
import type { Assembly } from './Assembly';

interface PageLabel {
  /** Its /S and /P give the numbering style and the prefix. */
  range: PDFDict;
  number: number;
}

/** Each page keeps its label, such as "iv". A page without one is labelled with its page number in the output. */
export async function copyPageLabels({ context, catalog, sources, checkpoint }: Assembly): Promise<void> {
  if (!sources.some(({ pdf }) => getEntry(pdf.catalog, 'PageLabels'))) return;
  const decimalRange = context.obj({ S: 'D' });
  const outputRanges = new Map<number, PDFObject>();
  let previousLabel: PageLabel | undefined;
  let outputIndex = 0;

  for (const { pdf, pages, pageIndexes } of sources) {
    const ranges = await readTree(NUMBER_TREE, pdf.catalog, 'PageLabels', checkpoint);
    const labels: (PageLabel | undefined)[] = [];
    for (const pageIndex of pages.keys()) {
      const range = resolveDict(context, ranges.get(pageIndex));
      const lastLabel = labels[pageIndex - 1];
      const nextLabel = lastLabel && { range: lastLabel.range, number: lastLabel.number + 1 };
      labels.push(range ? { range, number: getNumber(range, 'St') ?? 1 } : nextLabel);
    }
    for (const pageIndex of pageIndexes) {
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
      const { range, number } = labels[pageIndex] ?? { range: decimalRange, number: outputIndex + 1 };
      if (range !== previousLabel?.range || number !== previousLabel.number + 1) {
        outputRanges.set(
          outputIndex,
          context.obj({ S: getEntry(range, 'S'), P: getEntry(range, 'P'), St: number }),
        );
      }
      previousLabel = { range, number };
      outputIndex += 1;
    }
  }
  setEntry(catalog, 'PageLabels', await buildTree(NUMBER_TREE, context, outputRanges, checkpoint));
}
