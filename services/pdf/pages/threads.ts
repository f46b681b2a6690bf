import type { PDFObject } from 'pdf-lib/cjs';
import { createArrayIfAny, getItems, getOneOrMany, getEntry, resolveDict, setEntry } from '../objects';
import { listTreeNodes } from '../trees';
import type { Assembly } from './Assembly';

/** Keeps the article threads, relinking each ring of beads around the beads of removed pages. */
export async function copyThreads({ context, catalog, sources, edits, checkpoint }: Assembly): Promise<void> {
  const keptThreads: PDFObject[] = [];
  for (const { pdf, outputIndexes } of sources) {
    for (const threadEntry of getItems(pdf.catalog, 'Threads')) {
      const thread = resolveDict(context, threadEntry);
      const beads = await listTreeNodes(context, getOneOrMany(thread, 'F'), checkpoint, (bead) =>
        getOneOrMany(bead, 'N'),
      );
      const keptBeads = beads.filter(({ dict }) => outputIndexes.has(getEntry(dict, 'P')));
      if (!thread || keptBeads.length === 0) {
        edits.removeObject(threadEntry);
        continue;
      }
      keptBeads.forEach(({ dict }, index) => {
        edits.setEntry(dict, 'T', threadEntry);
        edits.setEntry(dict, 'N', keptBeads[(index + 1) % keptBeads.length]?.entry);
        edits.setEntry(dict, 'V', keptBeads[(index + keptBeads.length - 1) % keptBeads.length]?.entry);
      });
      edits.setEntry(thread, 'F', keptBeads[0]?.entry);
      keptThreads.push(threadEntry);
    }
  }
  setEntry(catalog, 'Threads', createArrayIfAny(context, keptThreads));
}
