import type { PDFObject, PDFStream } from 'pdf-lib/cjs';
import { getNumber } from '../objects';
import { decodeStream } from '../streams/decodeStream';
import { decodeLatin1 } from '../strings';
import { ObjectParser, type ParserScope } from './ObjectParser';

/** A decoded /ObjStm stream. */
export class ObjectStream {
  readonly text: string;
  private readonly startIndexes = new Map<number, number>();

  constructor(stream: PDFStream) {
    this.text = decodeLatin1(decodeStream(stream));
    const firstIndex = getNumber(stream.dict, 'First') ?? 0;
    const integers = this.text.slice(0, firstIndex).match(/\d+/g) ?? [];
    const integerCount = Math.min(integers.length, 2 * (getNumber(stream.dict, 'N') ?? 0));
    for (let index = 0; index + 1 < integerCount; index += 2) {
      this.startIndexes.set(Number(integers[index]), firstIndex + Number(integers[index + 1]));
    }
  }

  getObjectNumbers(): Iterable<number> {
    return this.startIndexes.keys();
  }

  parseObject(objectNumber: number, scope: ParserScope): PDFObject | undefined {
    const startIndex = this.startIndexes.get(objectNumber);
    return startIndex === undefined
      ? undefined
      : new ObjectParser(this.text, startIndex, scope).parseObject();
  }
}
