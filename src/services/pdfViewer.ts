import type { ComponentType } from 'react';

export interface PdfViewerProps {
  path: string;
  onLoad(pageCount: number): void;
  /** Pages count from 1. */
  onPageChange(page: number): void;
  onError(): void;
}

/** Fills its parent with a saved PDF's pages, one below the other, on a clear background. */
export type PdfViewer = ComponentType<PdfViewerProps>;
