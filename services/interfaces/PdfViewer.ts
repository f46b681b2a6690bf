import type { ComponentType, Ref } from 'react';
import type { FilePath } from './FileStore';

export const MAX_ZOOM_SCALE = 5;

/** A missing and an incorrect password both give `passwordRequired`. */
export type PdfViewerErrorCode = 'passwordRequired' | 'corruptFile';

export interface PdfViewerHandle {
  goToPage(pageNumber: number): void;
}

export interface PdfViewerProps {
  /** `uri` is `FileStore.getUri(path)`. Remount the view to change the file or its password. */
  source: { path: FilePath; uri: string; password?: string };
  /** 1-based, at most the page count. Later changes are ignored; use `goToPage`. */
  initialPageNumber: number;
  backgroundColor: string;
  onLoad?(pageCount: number): void;
  onPageChange?(pageNumber: number): void;
  onError(code: PdfViewerErrorCode): void;
  ref?: Ref<PdfViewerHandle>;
}

/** A zoomable, vertically scrolling document that fills its parent. At most two may be mounted at once. */
export type PdfViewer = ComponentType<PdfViewerProps>;
