import type { PDFObject, PDFStream } from 'pdf-lib/cjs';
import { getNumber } from '../objects';
import { decodeLatin1 } from '../strings';
import { ObjectParser, type ParserScope } from './ObjectParser';

/** A decoded /ObjStm stream. */
export class ObjectStream {
  readonly stream: PDFStream;
  readonly text: string;
  /** The members, in the order of the stream's header. */
  readonly objectNumbers: number[] = [];
  /** The index in `text` of each member. */
  private readonly startIndexes: number[] = [];
  private readonly memberIndexes = new Map<number, number>();

  constructor(stream: PDFStream, decodedBytes: Uint8Array) {
    this.stream = stream;
    this.text = decodeLatin1(decodedBytes);
    const firstIndex = getNumber(stream.dict, 'First') ?? 0;
    const integers = this.text.slice(0, firstIndex).match(/\d+/g) ?? [];
    const integerCount = Math.min(integers.length, 2 * (getNumber(stream.dict, 'N') ?? 0));
    for (let index = 0; index + 1 < integerCount; index += 2) {
      const objectNumber = Number(integers[index]);
      this.memberIndexes.set(objectNumber, this.objectNumbers.length);
      this.objectNumbers.push(objectNumber);
      this.startIndexes.push(firstIndex + Number(integers[index + 1]));
    }
  }

  parseObject(objectNumber: number, scope: ParserScope): PDFObject | undefined {
    const memberIndex = this.memberIndexes.get(objectNumber);
    if (memberIndex === undefined) return undefined;
    return new ObjectParser(this.text, this.startIndexes[memberIndex] ?? 0, scope).parseObject();
  }

  /** Returns the text up to the next member; empty when the member is missing or the offsets do not ascend. */
  getMemberText(objectNumber: number): string {
    const memberIndex = this.memberIndexes.get(objectNumber);
    if (memberIndex === undefined) return '';
    return this.text.slice(this.startIndexes[memberIndex], this.startIndexes[memberIndex + 1]);
  }
}
