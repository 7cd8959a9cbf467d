import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

import type { PrintFonts } from '@/model/printFonts';

async function readAsBase64(font: number): Promise<string> {
  const response = await fetch(Asset.fromModule(font).uri);
  const file = await response.blob();
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
  return dataUrl.split(',')[1];
}

export async function loadPrintFonts(): Promise<PrintFonts> {
  const [regular, semibold] = await Promise.all(
    [Inter_400Regular, Inter_600SemiBold].map(readAsBase64),
  );
  return { regular, semibold };
}
