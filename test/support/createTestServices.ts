import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeNotifier } from '@/dev/createFakeNotifier';
import { FakeAppLifecycle } from '@/dev/FakeAppLifecycle';
import { FakeClock } from '@/dev/FakeClock';
import { limitFreeSpace } from '@/dev/limitFreeSpace';
import { MemoryKeyValueStore } from '@/dev/MemoryKeyValueStore';
import { createNodeFileStore } from '@/dev/node/createNodeFileStore';
import { createNodeProcessingServices } from '@/dev/node/createNodeProcessingServices';
import type { Services } from '@/services/interfaces/Services';
import { AppRuntime } from '@/services/runtime/AppRuntime';
import { Repository } from '@/services/storage/Repository';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileSharer } from './FakeFileSharer';

/** Monday, in the local time zone. */
export const START_TIME = '2027-01-11T10:40:00';

const directories: string[] = [];
const runtimes: AppRuntime[] = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.dispose()));
afterAll(() =>
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true, force: true })),
);

export function createTestServices({ time = START_TIME, languageCodes = ['en'] } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'dinpatra-test-'));
  directories.push(directory);
  const fileStore = limitFreeSpace(createNodeFileStore(directory));
  const clock = new FakeClock(new Date(time));
  return {
    ...createNodeProcessingServices(fileStore),
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    filePicker: new FakeFilePicker(),
    fileSharer: new FakeFileSharer(fileStore),
    notifier: createFakeNotifier(clock),
    clock,
    appLifecycle: new FakeAppLifecycle(),
    deviceLocale: { getLanguageCodes: () => languageCodes, uses24HourClock: () => false },
    dateTimePicker: new FakeDateTimePicker(),
    // The fake viewer imports React Native, so only whole-app tests get it.
    PdfViewer: () => null,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** A runtime without screens. Calling it again with the same services is a restart. */
export async function createTestRuntime(services: Services = createTestServices()) {
  const runtime = new AppRuntime(services, await Repository.open(services.keyValueStore), () => {});
  runtimes.push(runtime);
  return runtime;
}
