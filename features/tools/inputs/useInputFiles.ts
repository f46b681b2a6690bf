import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/Toast';
import { createLibraryStore } from '@/features/library/libraryStore';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslation } from '@/hooks/useTranslation';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import type { FileKind } from '@/services/tools/ToolDefinition';
import { createInputList, type InputList } from './createInputList';
import { isInputLocked, toInputSource, type InputFile, type InputSource } from './InputFile';

export interface InputFilesOptions {
  /** Both kinds when it is left out. */
  kind?: FileKind;
  maxFileCount: number;
  /** Library files to start with. */
  initialFileIds?: string[];
  initialSources?: InputSource[];
  /** False when the screen has a password field of its own. */
  promptsForPasswords?: boolean;
  /** True to start with the source sheet open. */
  opensSourceSheet?: boolean;
}

export interface InputFiles extends Omit<InputList, 'store'> {
  kind: FileKind | undefined;
  inputs: InputFile[];
  pendingCount: number;
  isLoading: boolean;
  /** Like `addFiles`, for photos from the camera, which exist nowhere else. */
  addCapturedFiles(files: PickedFile[]): Promise<void>;
  hasCapturedInput: boolean;
  promptsForPasswords: boolean;
  isSourceSheetOpen: boolean;
  openSourceSheet(): void;
  closeSourceSheet(): void;
  /** The locked input whose password is being asked for. */
  promptedInput: InputFile | undefined;
  /** Asks again after `skipPassword`. */
  requestPassword(id: string): void;
  skipPassword(id: string): void;
}

/** The input files of a screen, which must render `InputSheets`. The copies are deleted when it closes. */
export function useInputFiles(options: InputFilesOptions): InputFiles {
  const {
    kind,
    maxFileCount,
    initialFileIds = [],
    initialSources = [],
    promptsForPasswords = true,
    opensSourceSheet = false,
  } = options;
  const runtime = useRuntime();
  const { t } = useTranslation();
  const [list] = useState(() => createInputList(runtime, kind, maxFileCount));
  const { inputs, pendingCount } = useStore(list.store);
  const [isStarting, setIsStarting] = useState(initialFileIds.length + initialSources.length > 0);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(opensSourceSheet);
  const [capturedNames, setCapturedNames] = useState<string[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  function addFiles(files: (PickedFile | InputSource)[]): Promise<void> {
    if (files.length > list.getRemainingCount()) {
      showToast({ tone: 'warning', message: t('tools.inputs.tooMany', { count: maxFileCount }) });
    }
    return list.addFiles(files);
  }

  function addCapturedFiles(files: PickedFile[]): Promise<void> {
    setCapturedNames((names) => [...names, ...files.map(({ name }) => name)]);
    return addFiles(files);
  }

  const addInitialFiles = useEffectEvent(async (signal: AbortSignal) => {
    const libraryFiles = await runtime.getStore(createLibraryStore).getFiles(initialFileIds);
    if (signal.aborted) return;
    await addFiles([...initialSources, ...libraryFiles.map(toInputSource)]);
  });
  useEffect(() => {
    const controller = new AbortController();
    void addInitialFiles(controller.signal).then(() => {
      if (!controller.signal.aborted) setIsStarting(false);
    });
    return () => {
      controller.abort();
      list.clearInputs();
    };
  }, [list]);

  const requestPassword = (id: string): void =>
    setSkippedIds((ids) => ids.filter((skippedId) => skippedId !== id));
  const isLoading = isStarting || pendingCount > 0;
  const canPrompt = promptsForPasswords && !isLoading;
  return {
    ...list,
    kind,
    inputs,
    pendingCount,
    isLoading,
    addFiles,
    addCapturedFiles,
    hasCapturedInput: inputs.some(({ name }) => capturedNames.includes(name)),
    promptsForPasswords,
    isSourceSheetOpen,
    openSourceSheet: () => setIsSourceSheetOpen(true),
    closeSourceSheet: () => setIsSourceSheetOpen(false),
    promptedInput: inputs.find(
      (input) => canPrompt && isInputLocked(input) && !skippedIds.includes(input.id),
    ),
    requestPassword,
    skipPassword: (id) => setSkippedIds([...skippedIds, id]),
  };
}
