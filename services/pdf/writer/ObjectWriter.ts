import { PDFName } from 'pdf-lib/cjs';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { Encryptor } from '../encryption';
import { setEntry } from '../objects';
import type { ObjectStream } from '../reader/ObjectStream';
import { deflateStructure } from '../streams/deflateChunks';
import { getStreamBody } from '../streams/LazyStream';
import { createBytesBody, type StreamBody } from '../streams/StreamBody';
import { encodeLatin1 } from '../strings';
import type { ObjectQueue } from './ObjectQueue';
import type { OutputFile } from './OutputFile';
import { serializeEntries } from './serializeObject';
import { FIRST_ROW, type CrossReferenceRow } from './writeCrossReference';

// A reader inflates a whole object stream to reach one object.
const OBJECT_STREAM_LENGTH = 48 * 1024;

/** Writes serialized objects to the file or into object streams, and records where each one is. */
export class ObjectWriter {
  /** Indexed by object number. */
  readonly rows: CrossReferenceRow[] = [FIRST_ROW];
  private readonly output: OutputFile;
  private readonly queue: ObjectQueue;
  private readonly checkpoint: Checkpoint;
  private readonly encryptor: Encryptor | undefined;
  private memberNumbers: number[] = [];
  private memberIndexText = '';
  private memberText = '';

  constructor(output: OutputFile, queue: ObjectQueue, checkpoint: Checkpoint, encryptor?: Encryptor) {
    this.output = output;
    this.queue = queue;
    this.checkpoint = checkpoint;
    this.encryptor = encryptor;
  }

  get isObjectStreamFull(): boolean {
    return this.memberText.length >= OBJECT_STREAM_LENGTH;
  }

  writeObject(objectNumber: number, text: string): void {
    this.startObject(objectNumber);
    this.output.writeText(`${text}\nendobj\n`);
  }

  /** `entries` has no /Length. */
  async writeStream(objectNumber: number, entries: string, plainBody: StreamBody): Promise<void> {
    const body = this.encryptor?.encryptStream(plainBody) ?? plainBody;
    this.startObject(objectNumber);
    this.output.writeText(`<<${entries}/Length ${body.length}>>\nstream\n`);
    await this.output.writeBody(body, this.checkpoint);
    this.output.writeText('\nendstream\nendobj\n');
  }

  addToObjectStream(objectNumber: number, text: string): void {
    this.memberNumbers.push(objectNumber);
    this.memberIndexText += `${objectNumber} ${this.memberText.length} `;
    this.memberText += `${text}\n`;
  }

  async flushObjectStream(): Promise<void> {
    const { memberNumbers, memberIndexText, memberText } = this;
    if (memberNumbers.length === 0) return;
    this.memberNumbers = [];
    this.memberIndexText = this.memberText = '';

    const entries = `/Type/ObjStm/N ${memberNumbers.length}/First ${memberIndexText.length}/Filter/FlateDecode`;
    const bytes = await deflateStructure([encodeLatin1(memberIndexText + memberText)], this.checkpoint);
    await this.writeObjectStream(memberNumbers, entries, createBytesBody(bytes));
  }

  /** Writes an object stream of the base file without decoding it. */
  copyObjectStream({ stream, objectNumbers }: ObjectStream): Promise<void> {
    const dict = stream.dict.clone();
    setEntry(dict, 'Extends', undefined);
    const entries = serializeEntries(dict, this.queue, PDFName.Length);
    return this.writeObjectStream(objectNumbers, entries, getStreamBody(stream));
  }

  private writeObjectStream(memberNumbers: number[], entries: string, body: StreamBody): Promise<void> {
    const streamNumber = this.queue.allocateNumber();
    memberNumbers.forEach((objectNumber, index) => {
      this.setRow({ objectNumber, type: 2, offsetOrStreamNumber: streamNumber, generationOrIndex: index });
    });
    return this.writeStream(streamNumber, entries, body);
  }

  private startObject(objectNumber: number): void {
    this.setRow({ objectNumber, type: 1, offsetOrStreamNumber: this.output.offset, generationOrIndex: 0 });
    this.output.writeText(`${objectNumber} 0 obj\n`);
  }

  private setRow(row: CrossReferenceRow): void {
    // Objects are written out of order, and a write far past the end would make the array sparse and slow.
    while (this.rows.length < row.objectNumber) this.rows.push(FIRST_ROW);
    this.rows[row.objectNumber] = row;
  }
}
