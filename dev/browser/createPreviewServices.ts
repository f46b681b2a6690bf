import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceImageCodec } from '@/services/device/createDeviceImageCodec';
import { deviceLocale } from '@/services/device/deviceLocale';
import type { KeyValueStore } from '@/services/interfaces/KeyValueStore';
import type { Services } from '@/services/interfaces/Services';
import { createFakeNotifier } from '../createFakeNotifier';
import { FakeAppLifecycle } from '../FakeAppLifecycle';
import { FakeClock } from '../FakeClock';
import type { FakeNotifier } from '../FakeNotifier';
import { limitFreeSpace } from '../limitFreeSpace';
import { browserDateTimePicker } from './browserDateTimePicker';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserFileSharer } from './createBrowserFileSharer';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserFontLoader } from './createBrowserFontLoader';
import { createBrowserPageRasterizer } from './createBrowserPageRasterizer';
import { createBrowserPdfCrypto } from './createBrowserPdfCrypto';
import { createBrowserPdfViewer } from './createBrowserPdfViewer';

const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';
const CLOCK_TICK_MS = 200;

export interface PreviewServices extends Services {
  notifier: FakeNotifier;
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  setDiskFull(isFull: boolean): void;
}

/** Runs at the real speed, and keeps its offset from the real time across reloads. */
function createPreviewClock(): FakeClock {
  let lastTickMs = Date.now();
  const clock = new FakeClock(new Date(lastTickMs + Number(sessionStorage.getItem(CLOCK_OFFSET_KEY))));
  clock.addListener((now) => {
    lastTickMs = Date.now();
    sessionStorage.setItem(CLOCK_OFFSET_KEY, String(now.getTime() - lastTickMs));
  });
  setInterval(() => clock.advanceTime(Date.now() - lastTickMs), CLOCK_TICK_MS);
  return clock;
}

export async function createPreviewServices(): Promise<PreviewServices> {
  const fileStore = limitFreeSpace(await createBrowserFileStore());
  const keyValueStore: KeyValueStore = {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
    multiSet: (entries) =>
      fileStore.getFreeBytes() === 0
        ? Promise.reject(new Error('freeBytes=0'))
        : AsyncStorage.multiSet(entries),
  };
  const clock = createPreviewClock();
  const processingServices = {
    fileStore,
    pdfCrypto: createBrowserPdfCrypto(),
    imageCodec: createDeviceImageCodec(fileStore),
    pageRasterizer: createBrowserPageRasterizer(fileStore),
    fontLoader: createBrowserFontLoader(),
  };
  return {
    ...processingServices,
    keyValueStore,
    filePicker: createBrowserFilePicker(),
    fileSharer: createBrowserFileSharer(fileStore),
    notifier: createFakeNotifier(clock),
    clock,
    appLifecycle: new FakeAppLifecycle(),
    deviceLocale,
    dateTimePicker: browserDateTimePicker,
    PdfViewer: createBrowserPdfViewer(processingServices),
    setDiskFull: (isFull) => fileStore.setFreeBytes(isFull ? 0 : null),
  };
}
