// expo-file-system brings its own in-memory disk, which throws where the phone does.
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { pdfFiles, savedPdf } from '../pdfFiles';
import { nativeError } from './nativeError';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async ({ html }) => {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.write(`PDF of ${html}`);
    // Android guesses the page count.
    return { uri: printed.uri, numberOfPages: 1 };
  });
});

test('a page is printed on US Letter at its own text size, and kept in the documents folder', async () => {
  await pdfFiles.write('a.pdf', '<svg>');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<svg>',
    width: 612,
    height: 792,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
  expect(await new File(Paths.document, 'a.pdf').text()).toBe('PDF of <svg>');
  expect(Paths.cache.list()).toEqual([]);
});

test('a failed print saves nothing', async () => {
  printToFileAsync.mockRejectedValue(nativeError('ERR_PDF_NOT_RENDERED'));
  await expect(pdfFiles.write('a.pdf', '<svg>')).rejects.toThrow('NOT_RENDERED');
  expect(await pdfFiles.list()).toEqual([]);
});

test('a failed move leaves nothing in the cache and harms no saved PDF', async () => {
  await pdfFiles.write('a.pdf', 'the first');
  await expect(pdfFiles.write('a.pdf', 'the second')).rejects.toThrow('already exists');

  expect(Paths.cache.list()).toEqual([]);
  expect(await savedPdf('a.pdf').text()).toBe('PDF of the first');
});

test("other libraries' files are not listed, so they are never swept away", async () => {
  new File(Paths.document, 'profileInstalled').create();
  new Directory(Paths.document, 'storage').create();
  await pdfFiles.write('a.pdf', '<svg>');
  expect(await pdfFiles.list()).toEqual(['a.pdf']);
});

test('a PDF can be removed twice', async () => {
  await pdfFiles.write('a.pdf', '<svg>');
  await pdfFiles.write('b.pdf', '<svg>');
  await pdfFiles.remove('a.pdf');
  await pdfFiles.remove('a.pdf');
  expect(await pdfFiles.list()).toEqual(['b.pdf']);
});
