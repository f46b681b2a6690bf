import AsyncStorage from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import type { Services } from '@/services/interfaces/Services';
import { createDeviceFilePicker } from './createDeviceFilePicker';
import { createDeviceFileSharer } from './createDeviceFileSharer';
import { createDeviceFileStore } from './createDeviceFileStore';
import { createDeviceFontLoader } from './createDeviceFontLoader';
import { createDeviceImageCodec } from './createDeviceImageCodec';
import { createDeviceNotifier } from './createDeviceNotifier';
import { createDevicePageRasterizer } from './createDevicePageRasterizer';
import { createDevicePdfCrypto } from './createDevicePdfCrypto';
import { deviceAppLifecycle } from './deviceAppLifecycle';
import { deviceClock } from './deviceClock';
import { deviceDateTimePicker } from './deviceDateTimePicker';
import { deviceLocale } from './deviceLocale';
import { DevicePdfViewer } from './DevicePdfViewer';

export function createDeviceServices(): Services {
  const fileStore = createDeviceFileStore();
  return {
    keyValueStore: AsyncStorage,
    fileStore,
    filePicker: createDeviceFilePicker(),
    fileSharer: createDeviceFileSharer(fileStore),
    pdfCrypto: createDevicePdfCrypto(),
    imageCodec: createDeviceImageCodec(fileStore),
    pageRasterizer: createDevicePageRasterizer(fileStore),
    fontLoader: createDeviceFontLoader(),
    notifier: createDeviceNotifier(),
    clock: deviceClock,
    appLifecycle: deviceAppLifecycle,
    deviceLocale,
    dateTimePicker: deviceDateTimePicker,
    // With inline requires, this wrapper defers react-native-pdf until a document is shown.
    PdfViewer: (props) => createElement(DevicePdfViewer, props),
  };
}
