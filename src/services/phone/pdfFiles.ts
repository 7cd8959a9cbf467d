import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfFiles } from '../pdfFiles';

const US_LETTER = { width: 612, height: 792, margins: { top: 0, right: 0, bottom: 0, left: 0 } };

/** Resolved on each use, because iOS moves the documents folder when the app is updated. */
export const savedPdf = (path: string) => new File(Paths.document, path);

function deleteIfPresent(file: File) {
  if (file.exists) file.delete();
}

export const pdfFiles: PdfFiles = {
  async write(path, html) {
    // Without `textZoom`, Android prints at the person's system font size.
    const { uri } = await printToFileAsync({ html, ...US_LETTER, textZoom: 100 });
    try {
      await new File(uri).move(savedPdf(path));
    } finally {
      deleteIfPresent(new File(uri));
    }
  },
  async list() {
    const names = Paths.document.list().map(({ name }) => name);
    // Libraries keep files of their own in this folder.
    return names.filter((name) => name.endsWith('.pdf'));
  },
  remove: async (path) => deleteIfPresent(savedPdf(path)),
};
