import type { PrintFonts } from '@/model/printFonts';

import type { Foreground } from './foreground';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { PdfExport } from './pdfExport';
import type { PdfFiles } from './pdfFiles';
import type { PdfViewer } from './pdfViewer';
import type { StoreBilling } from './storeBilling';

/** Everything that the app asks of the device. An entry point hands it to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  pdfFiles: PdfFiles;
  pdfExport: PdfExport;
  PdfViewer: PdfViewer;
  billing: StoreBilling;
  haptics: Haptics;
  foreground: Foreground;
  loadPrintFonts(): Promise<PrintFonts>;
  newId(): string;
}
