import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { loadPrintFonts } from '../printFonts';

jest.mock('@expo-google-fonts/inter/400Regular', () => ({ Inter_400Regular: 400 }));
jest.mock('@expo-google-fonts/inter/600SemiBold', () => ({ Inter_600SemiBold: 600 }));

test('each weight is read from its local copy, as base64', async () => {
  jest.spyOn(Asset, 'loadAsync').mockImplementation(async (weights) =>
    weights.map((weight) => {
      const copy = new File(Paths.cache, `${weight}.ttf`);
      copy.write(`Inter ${weight}`);
      // In an Android release `uri` is a resource name, which is no file.
      return { uri: `inter_${weight}`, localUri: copy.uri };
    }),
  );

  expect(await loadPrintFonts()).toEqual({
    regular: btoa('Inter 400'),
    semibold: btoa('Inter 600'),
  });
});
