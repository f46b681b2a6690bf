import { detectFileFormat } from '@/services/files/fileFormats';
import type { FileStore } from '@/services/interfaces/FileStore';

function detectHeaderFormat(header: string) {
  const bytes = Buffer.from(header, 'latin1');
  const reader = { sizeBytes: bytes.length, readBytes: () => bytes, close: jest.fn() };
  return detectFileFormat({ openReader: () => reader } as unknown as FileStore, 'input');
}

it.each([
  ['%PDF-1.7', 'pdf'],
  ['HTTP/1.1 200 OK\r\n\r\n%PDF-1.4', 'pdf'],
  ['\xff\xd8\xff\xfe\0\x0a%PDF-1.4', 'jpg'],
  ['\x89PNG\r\n\x1a\n', 'png'],
  ['RIFF\n\0\0\0WEBPVP8 ', 'webp'],
  ['GIF89a', 'gif'],
  ['BM\x46\0\0\0\0\0\0\0\x36\0\0\0\x28\0\0\0', 'bmp'],
  ['II*\0', 'tiff'],
  ['\0\0\0\x1cftypmif1\0\0\0\0mif1avif', 'avif'],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
  ['BMW service invoice 2027', null],
  ['', null],
])('detects %j as %s', (header, expectedFormat) => {
  expect(detectHeaderFormat(header)).toBe(expectedFormat);
});
