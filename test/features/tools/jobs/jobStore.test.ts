import { createLibraryStore } from '@/features/library/libraryStore';
import { createJobStore, type JobStart } from '@/features/tools/jobs/jobStore';
import { getUnfinishedSources, jobCollection } from '@/features/tools/jobs/processingJob';
import { writeFileBytes } from '@/services/files/fileBytes';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import {
  createTestRuntime,
  createTestServices,
  type TestServices,
} from '../../../support/createTestServices';
import { pauseNextMove } from '../../../support/pauseNextMove';
import {
  createCorruptPdfInput,
  createPdfInput,
  createProtectedPdfInput,
  type NamedBytes,
} from '../../../support/toolInputs';

let services: TestServices;
let runtime: AppRuntime;

beforeEach(async () => {
  services = createTestServices();
  runtime = await createTestRuntime(services);
});

function storeInput({ name, bytes }: NamedBytes) {
  writeFileBytes(services.fileStore, `inputs/${name}`, bytes);
  return { name, path: `inputs/${name}`, sizeBytes: bytes.length };
}

const storePdfs = async (...names: string[]) =>
  (await Promise.all(names.map((name) => createPdfInput(name)))).map(storeInput);

const startJob = (start: Partial<JobStart> & Pick<JobStart, 'inputs'>) =>
  runtime.getStore(createJobStore).startJob({ toolId: 'rotatePdf', options: {}, ...start });

const listJobIds = () => runtime.repository.getCollection(jobCollection).listKeys();

async function restartRuntime() {
  runtime = await createTestRuntime(services);
  await runtime.getStore(createJobStore).recoverJobs();
}

describe('a job that succeeds', () => {
  it('adds its outputs to the Library', async () => {
    const job = await startJob({ inputs: await storePdfs('a.pdf', 'b.pdf') }).completion;
    const files = await runtime.getStore(createLibraryStore).getFiles(job!.outputFileIds);
    expect(job).toMatchObject({ state: 'done', progress: 1 });
    expect(files).toMatchObject([
      { name: 'a rotated.pdf', sourceJobId: job!.id },
      { name: 'b rotated.pdf', sourceJobId: job!.id },
    ]);
  });

  it('deletes its input copies and temporary files', async () => {
    await startJob({ inputs: await storePdfs('a.pdf') }).completion;
    expect(['inputs', 'cache/temporary'].flatMap(services.fileStore.listNames)).toEqual([]);
  });
});

describe('a job that fails', () => {
  it('fails only the corrupt item of a batch', async () => {
    const inputs = [storeInput(createCorruptPdfInput('a.pdf')), ...(await storePdfs('b.pdf'))];
    const job = await startJob({ inputs }).completion;
    expect(job?.items).toMatchObject([{ state: 'failed', error: 'corruptFile' }, { state: 'done' }]);
  });

  it('keeps the copies of its unfinished inputs only', async () => {
    const inputs = [storeInput(createCorruptPdfInput('a.pdf')), ...(await storePdfs('b.pdf'))];
    await startJob({ inputs }).completion;
    await restartRuntime();
    expect(services.fileStore.listNames('inputs')).toEqual(['a.pdf']);
  });

  it('deletes its input copies when it is dismissed', async () => {
    const { jobId, completion } = startJob({ inputs: [storeInput(createCorruptPdfInput('a.pdf'))] });
    await completion;
    await runtime.getStore(createJobStore).dismissJob(jobId);
    expect(services.fileStore.listNames('inputs')).toEqual([]);
  });

  it('is replaced by its retry', async () => {
    const inputs = [storeInput(createCorruptPdfInput('a.pdf'))];
    const failedJob = await startJob({ inputs }).completion;
    const retry = await startJob({ inputs, replacedJobId: failedJob!.id }).completion;
    expect(listJobIds()).toEqual([retry!.id]);
  });

  it('reports a merge of one file as invalidOptions', async () => {
    const job = await startJob({ toolId: 'mergePdf', inputs: await storePdfs('a.pdf') }).completion;
    expect(job).toMatchObject({ state: 'failed', error: 'invalidOptions' });
  });
});

describe('a full disk', () => {
  it('fails the job before it runs', async () => {
    const inputs = await storePdfs('a.pdf');
    services.fileStore.setFreeBytes(1_000_000);
    expect(await startJob({ inputs }).completion).toMatchObject({
      error: 'notEnoughSpace',
      outputFileIds: [],
    });
  });

  it('leaves no file when it fills during the job', async () => {
    const inputs = await storePdfs('a.pdf');
    const { openWriter, copyFile } = services.fileStore;
    const fillDisk = () => services.fileStore.setFreeBytes(100);
    services.fileStore.openWriter = (path) => (fillDisk(), openWriter(path));
    services.fileStore.copyFile = (...paths) => (fillDisk(), copyFile(...paths));
    expect(await startJob({ inputs }).completion).toMatchObject({ error: 'notEnoughSpace' });
    expect(['library', 'cache/temporary'].flatMap(services.fileStore.listNames)).toEqual([]);
  });

  it('stores the result once records can be written again', async () => {
    services.keyValueStore.isFull = true;
    const job = await startJob({ inputs: await storePdfs('a.pdf') }).completion;
    services.keyValueStore.isFull = false;
    await runtime.repository.flush();
    await restartRuntime();
    expect(await runtime.getStore(createLibraryStore).getFiles(job!.outputFileIds)).toHaveLength(1);
  });
});

describe('a job that is stopped', () => {
  async function startPausedBatch() {
    const inputs = await storePdfs('a.pdf', 'b.pdf', 'c.pdf');
    const { pause, resume } = pauseNextMove(services.fileStore);
    const { jobId, completion } = startJob({ inputs });
    await pause;
    return { jobId, resumeJob: () => (resume(), completion) };
  }

  it('keeps the finished items when it is cancelled', async () => {
    const { jobId, resumeJob } = await startPausedBatch();
    runtime.getStore(createJobStore).cancelJob(jobId);
    expect(await resumeJob()).toMatchObject({
      state: 'cancelled',
      items: [{ state: 'done' }, { state: 'cancelled' }, { state: 'cancelled' }],
    });
  });

  it('fails on the return from the background, with the unfinished inputs left to retry', async () => {
    const { resumeJob } = await startPausedBatch();
    services.appLifecycle.setState('background');
    services.appLifecycle.setState('foreground');
    const job = await resumeJob();
    expect(job).toMatchObject({ state: 'failed', error: 'interrupted' });
    expect(getUnfinishedSources(job!).map(({ name }) => name)).toEqual(['b.pdf', 'c.pdf']);
  });

  it('succeeds when it finishes while the app is in the background', async () => {
    const { resumeJob } = await startPausedBatch();
    services.appLifecycle.setState('background');
    expect(await resumeJob()).toMatchObject({ state: 'done' });
  });

  it('is failed by the launch after a kill', async () => {
    const { jobId } = await startPausedBatch();
    await restartRuntime();
    const job = await runtime.repository.getCollection(jobCollection).read(jobId);
    expect(job).toMatchObject({ state: 'failed', error: 'interrupted', outputFileIds: [] });
  });

  it('has its partial files deleted by the launch after a kill', async () => {
    await startPausedBatch();
    await restartRuntime();
    expect(['library', 'cache/temporary'].flatMap(services.fileStore.listNames)).toEqual([]);
  });
});

it('stores no password', async () => {
  const input = storeInput(await createProtectedPdfInput('a.pdf', 'old-secret'));
  const options = { newPassword: 'new-secret', passwordConfirmation: 'new-secret' };
  const multiSet = jest.spyOn(services.keyValueStore, 'multiSet');
  await startJob({ toolId: 'unlockPdf', inputs: [input], options: { password: 'bad-secret' } }).completion;
  const job = await startJob({
    toolId: 'protectPdf',
    inputs: [{ ...input, password: 'old-secret' }],
    options,
  }).completion;
  expect(job?.state).toBe('done');
  expect(JSON.stringify(multiSet.mock.calls)).not.toContain('secret');
});

it('keeps 20 jobs, and a failed one longest', async () => {
  const failedJob = await startJob({ inputs: [storeInput(createCorruptPdfInput('corrupt.pdf'))] }).completion;
  for (let index = 0; index < 21; index++) await startJob({ inputs: await storePdfs('a.pdf') }).completion;
  expect(listJobIds()).toHaveLength(20);
  expect(listJobIds()).toContain(failedJob!.id);
});

it.each(['cache/temporary', 'cache/ImageManipulator', 'cache/ImagePicker', 'inputs'])(
  'deletes a stranded file in %s at launch',
  async (directory) => {
    writeFileBytes(services.fileStore, `${directory}/stranded.jpg`, Uint8Array.of(1));
    await restartRuntime();
    expect(services.fileStore.listNames(directory)).toEqual([]);
  },
);
