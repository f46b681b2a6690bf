import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { createDeviceFontLoader } from '@/services/device/createDeviceFontLoader';

jest.mock('@expo-google-fonts/inter/700Bold', () => ({ Inter_700Bold: 11 }));
jest.mock('@expo-google-fonts/noto-sans-devanagari/700Bold', () => ({ NotoSansDevanagari_700Bold: 22 }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

function mockDownload(getLocalUri: (moduleId: unknown) => string | null): void {
  jest
    .mocked(Asset.fromModule)
    .mockImplementation(
      (moduleId) => ({ downloadAsync: async () => ({ localUri: getLocalUri(moduleId) }) }) as Asset,
    );
}

it.each([
  ['latin', 11],
  ['devanagari', 22],
] as const)('reads the local copy of the %s asset', async (fontId, expectedModuleId) => {
  mockDownload((moduleId) => {
    const file = new File(Paths.cache, `${moduleId}.ttf`);
    file.write(Uint8Array.of(Number(moduleId)));
    return file.uri;
  });
  expect([...(await createDeviceFontLoader().loadFontBytes(fontId))]).toEqual([expectedModuleId]);
});

it('rejects when the asset has no local copy', async () => {
  mockDownload(() => null);
  await expect(createDeviceFontLoader().loadFontBytes('latin')).rejects.toThrow(
    'fontId=latin has no localUri',
  );
});
