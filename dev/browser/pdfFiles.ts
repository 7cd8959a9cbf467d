import type { PdfFiles } from '@/services/pdfFiles';

import { PRINT_ROUTE } from '../server/routes';

/** The origin-private file system stands in for the documents folder. */
const documents = () => navigator.storage.getDirectory();

async function printOnDevServer(html: string): Promise<Blob> {
  const response = await fetch(PRINT_ROUTE, { method: 'POST', body: html });
  if (!response.ok) throw new Error(await response.text());
  return response.blob();
}

export async function readPdf(path: string): Promise<File> {
  const handle = await (await documents()).getFileHandle(path);
  return handle.getFile();
}

export const pdfFiles: PdfFiles = {
  async write(path, html) {
    const pdf = await printOnDevServer(html);
    const handle = await (await documents()).getFileHandle(path, { create: true });
    try {
      await pdf.stream().pipeTo(await handle.createWritable());
    } catch (error) {
      await pdfFiles.remove(path);
      throw error;
    }
  },
  list: async () => Array.fromAsync((await documents()).keys()),
  async remove(path) {
    await (await documents()).removeEntry(path).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};
