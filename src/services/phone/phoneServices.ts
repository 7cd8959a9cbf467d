import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { foreground } from '../foreground';
import { haptics } from '../haptics';
import type { Services } from '../services';
import { createPdfExport } from './pdfExport';
import { pdfFiles } from './pdfFiles';
import { PdfViewer } from './PdfViewer';
import { loadPrintFonts } from './printFonts';
import { billing } from './storeBilling';

export const phoneServices: Services = {
  storage: AsyncStorage,
  pdfFiles,
  pdfExport: createPdfExport(),
  PdfViewer,
  billing,
  haptics,
  foreground,
  loadPrintFonts,
  newId: randomUUID,
};
