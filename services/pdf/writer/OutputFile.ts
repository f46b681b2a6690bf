import type { FileWriter } from '@/services/interfaces/FileStore';
import type { Checkpoint } from '@/services/jobs/createCheckpoint';
import type { StreamBody } from '../streams/StreamBody';
import { encodeLatin1 } from '../strings';

const BUFFER_LENGTH = 256 * 1024;
const MAX_PENDING_TEXT_LENGTH = 32 * 1024;

/** Buffers small writes and tracks the file offset. */
export class OutputFile {
  offset = 0;
  private readonly writer: FileWriter;
  private readonly buffer = new Uint8Array(BUFFER_LENGTH);
  private bufferedLength = 0;
  private pendingText = '';

  constructor(writer: FileWriter) {
    this.writer = writer;
  }

  /** `text` is Latin-1. */
  writeText(text: string): void {
    this.pendingText += text;
    this.offset += text.length;
    if (this.pendingText.length > MAX_PENDING_TEXT_LENGTH) this.encodePendingText();
  }

  writeBytes(bytes: Uint8Array): void {
    this.encodePendingText();
    this.appendBytes(bytes);
    this.offset += bytes.length;
  }

  async writeBody(body: StreamBody, checkpoint: Checkpoint, onChunk?: () => void): Promise<void> {
    const startOffset = this.offset;
    for (const chunk of body.readChunks()) {
      this.writeBytes(chunk);
      onChunk?.();
      if (checkpoint.isDue()) await checkpoint.yieldIfDue();
    }
    const writtenLength = this.offset - startOffset;
    if (writtenLength !== body.length)
      throw new Error(`writtenLength=${writtenLength}, expected ${body.length}`);
  }

  flush(): void {
    this.encodePendingText();
    this.flushBuffer();
  }

  private encodePendingText(): void {
    if (this.pendingText === '') return;
    this.appendBytes(encodeLatin1(this.pendingText));
    this.pendingText = '';
  }

  private appendBytes(bytes: Uint8Array): void {
    if (this.bufferedLength + bytes.length > BUFFER_LENGTH) this.flushBuffer();
    if (bytes.length > BUFFER_LENGTH) return this.writer.writeBytes(bytes);
    this.buffer.set(bytes, this.bufferedLength);
    this.bufferedLength += bytes.length;
  }

  private flushBuffer(): void {
    if (this.bufferedLength > 0) this.writer.writeBytes(this.buffer.subarray(0, this.bufferedLength));
    this.bufferedLength = 0;
  }
}

/** Opens `writer` for the duration of `write` and returns the size of the file. */
export async function writeOutputFile(
  writer: FileWriter,
  write: (output: OutputFile) => Promise<void>,
): Promise<number> {
  try {
    const output = new OutputFile(writer);
    await write(output);
    output.flush();
    return output.offset;
  } finally {
    writer.close();
  }
}
