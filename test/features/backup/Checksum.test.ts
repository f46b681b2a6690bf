import { createHash, randomBytes } from 'node:crypto';
import { createNodePdfCrypto } from '@/dev/node/createNodePdfCrypto';
import { Checksum } from '@/features/backup/Checksum';

const BLOCK_LENGTH = 1024 * 1024;
const hashBytes = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest();

it('hashes the digests of 1 MiB blocks, whatever the size of the added chunks', () => {
  const bytes = randomBytes(BLOCK_LENGTH + 5);
  const checksum = new Checksum(createNodePdfCrypto());
  checksum.addBytes(bytes.subarray(0, 7));
  checksum.addBytes(bytes.subarray(7));
  const digests = [bytes.subarray(0, BLOCK_LENGTH), bytes.subarray(BLOCK_LENGTH)].map(hashBytes);
  expect(checksum.finishFile()).toBe(hashBytes(Buffer.concat(digests)).toString('hex'));
});
