import type { PdfExport } from '@/services/pdfExport';

import { readPdf } from './pdfFiles';

// The print dialog reads from this frame for as long as it is open, so the frame is kept.
const printFrame = Object.assign(document.createElement('iframe'), {
  title: 'PDF to print',
  hidden: true,
});

export const pdfExport: PdfExport = {
  async print(path) {
    const pdf = await readPdf(path);
    printFrame.remove();
    URL.revokeObjectURL(printFrame.src);
    printFrame.src = URL.createObjectURL(pdf);
    // Tests drive a headless Chromium, which crashes the page when asked to print a PDF.
    if (!navigator.webdriver) printFrame.onload = () => printFrame.contentWindow?.print();
    document.body.append(printFrame);
  },
  async share(path, fileName) {
    const href = URL.createObjectURL(await readPdf(path));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
