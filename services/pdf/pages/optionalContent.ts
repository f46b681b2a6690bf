import type { PDFDict, PDFObject } from 'pdf-lib/cjs';
import { createArrayIfAny, getDict, getItems, getName, setEntry } from '../objects';
import type { Assembly } from './Assembly';

function getHiddenGroups(properties: PDFDict): PDFObject[] {
  const configuration = getDict(properties, 'D');
  if (getName(configuration, 'BaseState') !== 'OFF') return getItems(configuration, 'OFF');
  const visibleGroups = new Set(getItems(configuration, 'ON'));
  return getItems(properties, 'OCGs').filter((group) => !visibleGroups.has(group));
}

/** Combines the layers of the sources, so that a hidden layer stays hidden. */
export function copyOptionalContent({ context, catalog, sources }: Assembly): void {
  const allProperties = sources.flatMap(({ pdf }) => getDict(pdf.catalog, 'OCProperties') ?? []);
  if (allProperties.length <= 1) return setEntry(catalog, 'OCProperties', allProperties[0]);
  const concatenateItems = (key: string): PDFObject[] =>
    allProperties.flatMap((properties) => getItems(properties, key));
  const configuration = context.obj({ OFF: allProperties.flatMap(getHiddenGroups) });
  for (const key of ['Order', 'RBGroups', 'Locked', 'AS']) {
    const items = allProperties.flatMap((properties) => getItems(getDict(properties, 'D'), key));
    setEntry(configuration, key, createArrayIfAny(context, items));
  }
  const properties = context.obj({
    OCGs: concatenateItems('OCGs'),
    Configs: createArrayIfAny(context, concatenateItems('Configs')),
    D: configuration,
  });
  setEntry(catalog, 'OCProperties', context.register(properties));
}
