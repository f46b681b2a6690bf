import { PDFStream, type PDFContext, type PDFDict } from 'pdf-lib/cjs';
import { createBytesBody, readBodyBytes, type StreamBody } from './StreamBody';

/** A stream whose bytes stay in their file until they are read. */
export class LazyStream extends PDFStream {
  readonly body: StreamBody;

  constructor(dict: PDFDict, body: StreamBody) {
    super(dict);
    this.body = body;
  }

  override clone(context?: PDFContext): LazyStream {
    return new LazyStream(this.dict.clone(context), this.body);
  }

  override getContents(): Uint8Array {
    return readBodyBytes(this.body);
  }

  override getContentsSize(): number {
    return this.body.length;
  }
}

/** Returns the decrypted bytes of `stream`, with its filters still applied. */
export function getStreamBody(stream: PDFStream): StreamBody {
  return stream instanceof LazyStream ? stream.body : createBytesBody(stream.getContents());
}
