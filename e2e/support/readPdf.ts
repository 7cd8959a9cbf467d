import type { PDFPageProxy } from 'pdfjs-dist';

/** A run of text. All lengths are in points. */
export interface PdfItem {
  text: string;
  x: number;
  /** The baseline, from the top of the page. */
  y: number;
  width: number;
  size: number;
}

export interface PdfPage {
  width: number;
  height: number;
  /** Every item in drawing order, with a space between each two. */
  text: string;
  items: PdfItem[];
}

/**
 * Inter draws each of these rare letters with the same glyph as a common character. The PDF says
 * which one was typed (as ActualText), but pdf.js goes by the glyph and reports the rare one.
 */
const TYPED_AS: Record<string, string> = { '\u02BC': '’', '\u02EE': '”', '\u0269': 'ι' };

export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // pdf.js takes its buffer away from the caller, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await Promise.all(
      Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(readPage)),
    );
  } finally {
    await pdf.destroy();
  }
}

async function readPage(page: PDFPageProxy): Promise<PdfPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const content = await page.getTextContent({ disableNormalization: true });
  const items = content.items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [, , , size, x, y] = item.transform;
    const text = [...item.str].map((character) => TYPED_AS[character] ?? character).join('');
    return { text, x, y: height - y, width: item.width, size: Math.abs(size) };
  });
  return { width, height, text: items.map(({ text }) => text).join(' '), items };
}
