import '@/services/device/installTextDecoder';
import { createNodeFontLoader } from '@/dev/node/createNodeFontLoader';
import { shapeText } from '@/services/pdf/stamps/shapeText';

it.each([
  ['utf-8', [0xe0, 0xa4, 0x95], 'क'],
  ['ascii', [0x41], 'A'],
  ['latin1', [0xe9], 'é'],
  ['utf-16be', [0x09, 0x15], 'क'],
  ['x-mac-roman', [0x8e], 'é'],
])('decodes %s', (label, bytes, expectedText) => {
  expect(new TextDecoder(label).decode(Uint8Array.from(bytes))).toBe(expectedText);
});

it('passes its options to the decoder', () => {
  expect(() => new TextDecoder('utf-8', { fatal: true }).decode(Uint8Array.of(0xff))).toThrow();
});

it('lets fontkit load and shape Hindi', async () => {
  expect((await shapeText(createNodeFontLoader(), 'गोपनीय')).width).toBeGreaterThan(2000);
});
