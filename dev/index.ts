import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from '@/App/App';
import { foreground } from '@/services/foreground';
import { haptics } from '@/services/haptics';
import type { Services } from '@/services/services';

import { pdfExport } from './browser/pdfExport';
import { pdfFiles } from './browser/pdfFiles';
import { PdfViewer } from './browser/PdfViewer';
import { loadPrintFonts } from './browser/printFonts';
import { createFakeStore } from './fakeStore';

const services: Services = {
  storage: AsyncStorage,
  pdfFiles,
  pdfExport,
  PdfViewer,
  billing: createFakeStore(location.search, () => navigator.onLine),
  haptics,
  foreground,
  loadPrintFonts,
  newId: randomUUID,
};

registerRootComponent(() => createElement(App, { services }));
