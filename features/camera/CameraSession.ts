import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ToolId } from '@/constants/toolIds';
import { getFullCropBox } from '@/features/imageTools/cropGeometry';
import { createTemporaryPath } from '@/services/files/temporaryFiles';
import type { PickedFile } from '@/services/interfaces/FilePicker';
import type { FilePath } from '@/services/interfaces/FileStore';
import type { CropBox, ImageSize } from '@/services/interfaces/ImageCodec';
import type { Services } from '@/services/interfaces/Services';
import { classifyError } from '@/services/jobs/classifyError';
import { assertFreeSpace } from '@/services/jobs/freeSpace';
import type { JobOutput } from '@/services/jobs/runItem';
import { runSingleOutputJob } from '@/services/jobs/runSingleOutputJob';
import { getTool } from '@/services/tools/toolCatalog';
import { createId } from '@/utils/createId';
import { rotateCropBox, rotateSize } from './pageRotation';

export interface CapturedPage {
  id: string;
  /** The camera's file. Every rotation starts from it, so repeated turns lose no quality. */
  originalPath: FilePath;
  angleDegrees: number;
  /** The original after `angleDegrees`, to which `imageSize` and `cropBox` refer. */
  path: FilePath;
  imageSize: ImageSize;
  cropBox: CropBox;
}

export type CameraProblem = 'permissionDenied' | 'notEnoughSpace' | 'failed';

export interface CameraState {
  pages: CapturedPage[];
  selectedIndex: number;
  isBusy: boolean;
  /** Why the last operation failed. */
  problem: CameraProblem | undefined;
}

export interface CameraRequest {
  maxPageCount: number;
  /** `pageNumber` starts at 1. */
  getBaseName(pageNumber: number): string;
  /** Must copy the files, which are deleted when the returned promise resolves. */
  onFinish(files: PickedFile[]): Promise<void>;
}

/** The pages of one use of the camera. Every file is in one temporary directory, which `close` deletes. */
export class CameraSession {
  readonly store: StoreApi<CameraState> = createStore<CameraState>(() => ({
    pages: [],
    selectedIndex: 0,
    isBusy: false,
    problem: undefined,
  }));
  private readonly directory = createTemporaryPath();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly services: Services,
    readonly request: CameraRequest,
  ) {}

  addPage(): Promise<boolean> {
    return this.runOperation(async ({ pages }) => {
      const page = await this.capturePage();
      if (page) this.store.setState({ pages: [...pages, page], selectedIndex: pages.length });
    });
  }

  /** Keeps the page when the user cancels the camera. */
  retakePage(page: CapturedPage): Promise<boolean> {
    return this.runOperation(async () => {
      const newPage = await this.capturePage();
      if (!newPage) return;
      this.updatePage(page.id, newPage);
      this.deletePageFiles(page);
    });
  }

  /** Turns the page and its crop box a quarter clockwise. */
  rotatePage(page: CapturedPage): Promise<boolean> {
    return this.runOperation(async () => {
      const { originalPath, imageSize, cropBox } = page;
      const angleDegrees = (page.angleDegrees + 90) % 360;
      const path =
        angleDegrees === 0
          ? originalPath
          : (await this.runTool('rotateImage', originalPath, { angleDegrees })).path;
      this.updatePage(page.id, {
        angleDegrees,
        path,
        imageSize: rotateSize(imageSize),
        cropBox: rotateCropBox(cropBox, imageSize),
      });
      if (page.path !== originalPath) this.services.fileStore.deletePath(page.path);
    });
  }

  cropPage(page: CapturedPage, cropBox: CropBox): void {
    if (!this.store.getState().isBusy) this.updatePage(page.id, { cropBox });
  }

  selectPage(selectedIndex: number): void {
    this.store.setState({ selectedIndex });
  }

  removePage(page: CapturedPage): void {
    const state = this.store.getState();
    const pages = state.pages.filter(({ id }) => id !== page.id);
    this.store.setState({
      pages,
      selectedIndex: Math.max(0, Math.min(state.selectedIndex, pages.length - 1)),
    });
    this.deletePageFiles(page);
  }

  /** Hands the cropped pages over. Cropping encodes from pixels, so even a whole page loses its location. */
  finish(): Promise<boolean> {
    return this.runOperation(async ({ pages }) => {
      const files: PickedFile[] = [];
      for (const [index, { path, cropBox }] of pages.entries()) {
        const output = await this.runTool('cropImage', path, { cropBox });
        const name = `${this.request.getBaseName(index + 1)}.${output.format}`;
        files.push({ uri: this.services.fileStore.getUri(output.path), name, sizeBytes: output.sizeBytes });
      }
      if (!this.isClosed) await this.request.onFinish(files);
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastOperation;
    this.services.fileStore.deletePath(this.directory);
  }

  /** Resolves to false when `operation` fails, or when another is running; the system has one camera. */
  private async runOperation(operation: (state: CameraState) => Promise<void>): Promise<boolean> {
    if (this.store.getState().isBusy) return false;
    this.store.setState({ isBusy: true, problem: undefined });
    this.lastOperation = operation(this.store.getState()).catch((error: unknown) => {
      const { code } = classifyError(error, this.services.fileStore);
      this.store.setState({ problem: code === 'notEnoughSpace' ? code : 'failed' });
    });
    await this.lastOperation;
    this.store.setState({ isBusy: false });
    return this.store.getState().problem === undefined;
  }

  private async capturePage(): Promise<CapturedPage | undefined> {
    const { filePicker, fileStore } = this.services;
    const photos = await filePicker.capturePhoto();
    if (photos === 'permissionDenied') {
      this.store.setState({ problem: photos });
      return undefined;
    }
    const [photo] = photos;
    if (!photo) return undefined;
    const id = createId();
    const path = `${this.directory}/${id}.jpg`;
    try {
      assertFreeSpace(fileStore, photo.sizeBytes ?? 0);
      await fileStore.importFile(photo.uri, path);
    } finally {
      filePicker.releaseFile(photo);
    }
    const { verifyImage } = await import('@/services/image/verifyImage');
    const { widthPx, heightPx } = await verifyImage(this.services, path);
    const imageSize = { widthPx, heightPx };
    return { id, originalPath: path, angleDegrees: 0, path, imageSize, cropBox: getFullCropBox(imageSize) };
  }

  private runTool(toolId: ToolId, path: FilePath, options: object): Promise<JobOutput> {
    const request = {
      tool: getTool(toolId),
      inputs: [{ name: path, path }],
      options,
      outputDirectory: this.directory,
    };
    return runSingleOutputJob(request, this.services);
  }

  private updatePage(pageId: string, changes: Partial<CapturedPage>): void {
    this.store.setState(({ pages }) => ({
      pages: pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page)),
    }));
  }

  private deletePageFiles({ originalPath, path }: CapturedPage): void {
    this.services.fileStore.deletePath(originalPath);
    this.services.fileStore.deletePath(path);
  }
}
