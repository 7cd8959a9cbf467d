import { once } from 'es-toolkit/function/once';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PdfExport } from '../pdfExport';
import { errorCode } from './errorCode';
import { savedPdf } from './pdfFiles';

const PDF_TYPE = 'application/pdf';

/** These libraries reject when the person closes a dialog. */
const ignoreCode = (code: string) => (error: unknown) => {
  if (errorCode(error) !== code) throw error;
};

async function print(path: string) {
  await printAsync({ uri: savedPdf(path).uri }).catch(ignoreCode('ERR_PRINT_INCOMPLETE'));
}

/** The recipient sees the name on disk, so what is shared is a copy under that name. */
async function shareCopy(path: string, folder: Directory, fileName: string) {
  folder.create({ intermediates: true, idempotent: true });
  // Left to the library, brackets stay unescaped, and Android then refuses the address.
  const copy = new File(`${folder.uri}/${encodeURIComponent(fileName)}`);
  await savedPdf(path).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: PDF_TYPE });
}

async function saveToFolder(path: string, fileName: string) {
  const pdf = await savedPdf(path).bytes();
  const folder = await Directory.pickDirectoryAsync().catch(ignoreCode('ERR_PICKER_CANCELLED'));
  if (!folder) return 'cancelled';

  const copy = folder.createFile(fileName, PDF_TYPE);
  try {
    copy.write(pdf);
  } catch (error) {
    copy.delete();
    throw error;
  }
  return 'saved';
}

export function createPdfExport(): PdfExport {
  const sharedCopies = new Directory(Paths.cache, 'shared');
  // Another app may read its copy long after the sheet has closed, so copies last for a whole run.
  const clearEarlierRuns = once(() => sharedCopies.exists && sharedCopies.delete());

  return {
    print,
    async share(path, fileName) {
      clearEarlierRuns();
      await shareCopy(path, new Directory(sharedCopies, path), fileName);
    },
    saveToFolder: Platform.OS === 'android' ? saveToFolder : undefined,
  };
}
