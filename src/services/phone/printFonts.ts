import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { PrintFonts } from '@/model/printFonts';

export async function loadPrintFonts(): Promise<PrintFonts> {
  // In a release this fetches nothing: it makes the bundled fonts readable as files.
  const fonts = await Asset.loadAsync([Inter_400Regular, Inter_600SemiBold]);
  const [regular, semibold] = await Promise.all(
    fonts.map(({ localUri }) => new File(localUri!).base64()),
  );
  return { regular, semibold };
}
