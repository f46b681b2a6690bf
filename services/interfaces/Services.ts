import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { KeyValueStore } from './KeyValueStore';
import type { Notifier } from './Notifier';
import type { PdfViewer } from './PdfViewer';
import type { ProcessingServices } from './ProcessingServices';

/** Every device capability. An entry point builds one and hands it to `App`. */
export interface Services extends ProcessingServices {
  keyValueStore: KeyValueStore;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  notifier: Notifier;
  clock: Clock;
  appLifecycle: AppLifecycle;
  deviceLocale: DeviceLocale;
  dateTimePicker: DateTimePicker;
  PdfViewer: PdfViewer;
}
