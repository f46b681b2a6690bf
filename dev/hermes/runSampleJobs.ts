import { decodeFromBase64, encodeToBase64, mergeUint8Arrays } from 'pdf-lib/cjs';
import { runToolById, type ToolRequest } from '@/dev/job/runToolById';
import type { FileStore } from '@/services/interfaces/FileStore';
import type { StampFontId } from '@/services/interfaces/FontLoader';
import type { ProcessingServices } from '@/services/interfaces/ProcessingServices';

/** Base64, because the Hermes command line can neither read nor write a file. */
export type SampleFiles = Record<'first.pdf' | 'second.pdf' | StampFontId, string>;

const REQUESTS: ToolRequest[] = [
  { toolId: 'mergePdf', inputPaths: ['first.pdf', 'second.pdf'] },
  { toolId: 'addWatermark', inputPaths: ['first.pdf'], options: { text: 'गोपनीय क्षत्रिय नियुक्ति ₹500 DRAFT' } },
  { toolId: 'addPageNumbers', inputPaths: ['first.pdf'] },
  { toolId: 'editMetadata', inputPaths: ['first.pdf'], options: { title: 'अंकपत्र' } },
  { toolId: 'compressPdf', inputPaths: ['first.pdf'] },
];

function rejectCall(): never {
  throw new Error('the sample jobs do not use this capability');
}

function createMemoryFileStore(files: Map<string, Uint8Array>): FileStore {
  const getBytes = (path: string): Uint8Array => files.get(path) ?? new Uint8Array(0);
  const copyFile: FileStore['copyFile'] = async (source, destination) =>
    void files.set(destination, getBytes(source));
  return {
    openReader: (path) => ({
      sizeBytes: getBytes(path).length,
      readBytes: (offset, length) => getBytes(path).slice(offset, offset + length),
      close: () => undefined,
    }),
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        writeBytes: (bytes) => void chunks.push(bytes.slice()),
        close: () => void files.set(path, mergeUint8Arrays(chunks)),
      };
    },
    getFileSize: (path) => files.get(path)?.length ?? null,
    copyFile,
    moveFile: copyFile,
    deletePath: (path) => void files.delete(path),
    getFreeBytes: () => null,
    listNames: rejectCall,
    importFile: rejectCall,
    getUri: rejectCall,
  };
}

/** Returns each job's output as base64, by tool id. The outputs are the same on every run. */
export async function runSampleJobs(sampleFiles: SampleFiles): Promise<Record<string, string>> {
  const files = new Map(
    Object.entries(sampleFiles).map(([path, base64]) => [path, decodeFromBase64(base64)]),
  );
  const services: ProcessingServices = {
    fileStore: createMemoryFileStore(files),
    fontLoader: { loadFontBytes: async (fontId) => files.get(fontId) ?? rejectCall() },
    pdfCrypto: {
      getRandomBytes: (length) => new Uint8Array(length),
      computeHash: rejectCall,
      createEncryptor: rejectCall,
      createDecryptor: rejectCall,
    },
    imageCodec: { transformImage: rejectCall },
    pageRasterizer: { openDocument: rejectCall },
  };
  const outputsByToolId: Record<string, string> = {};
  for (const request of REQUESTS) {
    const { error, outputs } = await runToolById(services, request);
    const bytes = outputs[0] && files.get(outputs[0].path);
    if (!bytes) throw new Error(`toolId=${request.toolId} failed: ${error?.message}`);
    outputsByToolId[request.toolId] = encodeToBase64(bytes);
  }
  return outputsByToolId;
}
