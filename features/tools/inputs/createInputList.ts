import { createStore, type StoreApi } from 'zustand/vanilla';
import { detectFileFormat, getFileKind } from '@/services/files/fileFormats';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import type { FilePath } from '@/services/interfaces/FileStore';
import { classifyError } from '@/services/jobs/classifyError';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { createId } from '@/utils/createId';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { createInputCopyStore } from './inputCopyStore';
import { isInputLocked, type InputFile, type InputSource } from './InputFile';
import { inspectInput } from './inspectInput';

export interface InputListState {
  inputs: InputFile[];
  /** Files that are still being copied or inspected. */
  pendingCount: number;
}

/** The files on one screen. A list with room for one file replaces it. */
export interface InputList {
  store: StoreApi<InputListState>;
  getRemainingCount(): number;
  /** Adds the files in order, as far as there is room. */
  addFiles(files: (PickedFile | InputSource)[]): Promise<void>;
  /** Sets `password` on every locked input that it opens; a batch often shares one. */
  unlockInputs(password: string): Promise<void>;
  moveInput(fromIndex: number, toIndex: number): void;
  removeInput(id: string): void;
  /** Removes every file, pending ones included. */
  clearInputs(): void;
}

/** Without `kind`, the list takes PDFs and images alike. */
export function createInputList(
  runtime: AppRuntime,
  kind: FileKind | undefined,
  maxFileCount: number,
): InputList {
  const { services } = runtime;
  const inputCopies = runtime.getStore(createInputCopyStore);
  const store = createStore<InputListState>(() => ({ inputs: [], pendingCount: 0 }));
  const pendingIds = new Set<string>();
  // One file at a time, because verifying an image decodes it.
  const enqueueTask = createTaskQueue();
  const getInputs = (): InputFile[] => store.getState().inputs;

  function setInputs(inputs: InputFile[]): void {
    store.setState({ inputs, pendingCount: pendingIds.size });
    inputCopies.retainPaths(
      store,
      inputs.map(({ path }) => path),
    );
  }

  function getRemainingCount(): number {
    return maxFileCount === 1 ? 1 : maxFileCount - getInputs().length - pendingIds.size;
  }

  /** An unknown signature counts as an image, whose inspection then refuses it as unsupported. */
  function detectKind(path: FilePath): FileKind {
    const { fileStore } = services;
    const format = fileStore.getFileSize(path) ? detectFileFormat(fileStore, path) : null;
    return format ? getFileKind(format) : 'image';
  }

  async function loadInput(id: string, file: PickedFile | InputSource): Promise<InputFile> {
    const input = { id, kind: kind ?? 'image', name: file.name, path: '', sizeBytes: 0 };
    try {
      const path = 'uri' in file ? await inputCopies.importCopy(file, id) : file.path;
      return await inspectInput(services, { ...input, path, kind: kind ?? detectKind(path) });
    } catch (error) {
      return { ...input, failure: classifyError(error, services.fileStore) };
    }
  }

  function addFile(file: PickedFile | InputSource, hasRoom: boolean): Promise<void> {
    const id = createId();
    if (hasRoom) pendingIds.add(id);
    if ('path' in file) inputCopies.retainPaths(id, [file.path]);
    return enqueueTask(async () => {
      const input = pendingIds.has(id) ? await loadInput(id, file) : undefined;
      if (input && pendingIds.delete(id)) setInputs([...getInputs(), input]);
      if ('uri' in file) services.filePicker.releaseFile(file);
      inputCopies.retainPaths(id, []);
    });
  }

  function clearInputs(): void {
    pendingIds.clear();
    setInputs([]);
    inputCopies.deleteUnusedCopies();
  }

  return {
    store,
    getRemainingCount,
    clearInputs,

    async addFiles(files) {
      if (files.length === 0) return;
      if (maxFileCount === 1) clearInputs();
      const remainingCount = getRemainingCount();
      const additions = files.map((file, index) => addFile(file, index < remainingCount));
      store.setState({ pendingCount: pendingIds.size });
      await Promise.all(additions);
      inputCopies.deleteUnusedCopies();
    },

    async unlockInputs(password) {
      const unlockedInputs = new Map<string, InputFile>();
      for (const input of getInputs().filter(isInputLocked)) {
        const result = await inspectInput(services, { ...input, password });
        if (result.failure?.code !== 'incorrectPassword') unlockedInputs.set(input.id, result);
      }
      setInputs(getInputs().map((input) => unlockedInputs.get(input.id) ?? input));
    },

    moveInput(fromIndex, toIndex) {
      const inputs = [...getInputs()];
      inputs.splice(toIndex, 0, ...inputs.splice(fromIndex, 1));
      setInputs(inputs);
    },

    removeInput(id) {
      setInputs(getInputs().filter((input) => input.id !== id));
      inputCopies.deleteUnusedCopies();
    },
  };
}
