import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';
import {
  GlobalWorkerOptions,
  PDFWorker,
  getDocument,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { PDF_WORKER_ROUTE } from '../server/routes';
import { readPdf } from './pdfFiles';

GlobalWorkerOptions.workerSrc = PDF_WORKER_ROUTE;

// Starting a worker takes longer than drawing a puzzle, so all documents share one.
const sharedWorker = once(() => new PDFWorker());

async function drawPage(page: PDFPageProxy, pixelWidth: number): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
    role: 'img',
    ariaLabel: `Page ${page.pageNumber}`,
    style: 'width: 100%; border-radius: 4px',
  });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Draws each page of a saved PDF on a canvas of its own. */
export async function drawPages(path: string, pixelWidth: number): Promise<HTMLCanvasElement[]> {
  const file = await readPdf(path);
  const loading = getDocument({ data: await file.arrayBuffer(), worker: sharedWorker() });
  try {
    const pdf = await loading.promise;
    const pages = await Promise.all(range(1, pdf.numPages + 1).map((page) => pdf.getPage(page)));
    return await Promise.all(pages.map((page) => drawPage(page, pixelWidth)));
  } finally {
    await loading.destroy();
  }
}
