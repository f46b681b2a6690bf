import { assert, nat, property, uint8Array } from 'fast-check';
import { crc32 } from 'node:zlib';
import { updateCrc32 } from '@/utils/updateCrc32';

it('equals the CRC of zlib, wherever the data is split', () => {
  assert(
    property(uint8Array({ maxLength: 300, size: 'max' }), nat(300), (bytes, splitIndex) => {
      const firstCrc = updateCrc32(bytes.subarray(0, splitIndex));
      expect(updateCrc32(bytes.subarray(splitIndex), firstCrc)).toBe(crc32(bytes));
    }),
    { seed: 1 },
  );
});
