import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createPdfExport } from '../pdfExport';
import { savedPdf } from '../pdfFiles';
import { nativeError } from './nativeError';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// What java.net.URI accepts in a path. Android parses every file address with it.
const JAVA_FILE_URI = /^file:\/\/[\w\-.!~*'(),;:$&+=@/%]+$/;

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  savedPdf('a.pdf').write('puzzle A');
  savedPdf('b.pdf').write('puzzle B');
});

describe('printing', () => {
  test('sends the saved file itself', async () => {
    await createPdfExport().print('a.pdf');
    expect(printAsync).toHaveBeenLastCalledWith({ uri: savedPdf('a.pdf').uri });
  });

  test('takes a closed dialog in silence', async () => {
    printAsync.mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));
    await expect(createPdfExport().print('a.pdf')).resolves.toBeUndefined();
  });

  test('reports any other failure', async () => {
    printAsync.mockRejectedValueOnce(nativeError('ERR_INVALID_URL'));
    await expect(createPdfExport().print('a.pdf')).rejects.toThrow('ERR_INVALID_URL');
  });
});

describe('sharing', () => {
  test.each(['The Water Cycle.pdf', 'Week 3 [easy] {a}.pdf', 'Łódź 猫 🎂.pdf'])(
    'hands over a copy named %s',
    async (fileName) => {
      await createPdfExport().share('a.pdf', fileName);

      expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(JAVA_FILE_URI), {
        mimeType: 'application/pdf',
      });
      expect(lastShared().name).toBe(fileName);
      expect(await lastShared().text()).toBe('puzzle A');
      expect(savedPdf('a.pdf').exists).toBe(true);
    },
  );

  test('leaves a copy alone when another puzzle is shared under the same name', async () => {
    const { share } = createPdfExport();
    await share('a.pdf', 'Crossword.pdf');
    const first = lastShared();
    await share('b.pdf', 'Crossword.pdf');
    await share('b.pdf', 'Crossword.pdf');

    expect(await first.text()).toBe('puzzle A');
    expect(await lastShared().text()).toBe('puzzle B');
  });

  test('clears away the copies of earlier runs', async () => {
    await createPdfExport().share('a.pdf', 'Monday.pdf');
    const earlier = lastShared();
    await createPdfExport().share('b.pdf', 'Tuesday.pdf');
    expect(earlier.exists).toBe(false);
  });

  test('reports a missing PDF', async () => {
    await expect(createPdfExport().share('gone.pdf', 'Gone.pdf')).rejects.toThrow('not exist');
  });
});

describe('saving to a folder', () => {
  const folder = new Directory(Paths.cache, 'picked');
  const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync');
  const save = () => createPdfExport().saveToFolder('a.pdf', 'Planets.pdf');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    folder.create();
    pickFolder.mockResolvedValue(folder);
  });

  test('is not offered on iOS, whose share sheet can save', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    expect(createPdfExport().saveToFolder).toBeUndefined();
  });

  test('writes the PDF there', async () => {
    expect(await save()).toBe('saved');
    const copy = new File(folder, 'Planets.pdf');
    expect([copy.type, await copy.text()]).toEqual(['application/pdf', 'puzzle A']);
  });

  test('can be cancelled', async () => {
    pickFolder.mockRejectedValue(nativeError('ERR_PICKER_CANCELLED'));
    expect(await save()).toBe('cancelled');
  });

  test('leaves no empty file when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await expect(save()).rejects.toThrow('No space');
    expect(folder.list()).toEqual([]);
  });
});
