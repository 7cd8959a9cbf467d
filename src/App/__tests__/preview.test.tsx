import { act, screen } from '@testing-library/react-native';

import { button, renderApp, tap, wait } from './renderApp';

jest.useFakeTimers();

async function openPreview(overrides) {
  const app = await renderApp(overrides);
  await tap('Load sample', 'Make Puzzle');
  await screen.findByText('Preview');
  await wait(1000);
  return app;
}

test('a double tap opens one sheet, and one that never answers does not block the next', async () => {
  const { pdfExport, viewer } = await openPreview();
  pdfExport.share.mockReturnValue(new Promise(() => {}));
  await tap('Share / Save', 'Share / Save');
  expect(pdfExport.share.mock.calls).toEqual([[viewer().path, 'Our Solar System.pdf']]);

  await wait(1000);
  await tap('Share / Save');
  expect(pdfExport.share).toHaveBeenCalledTimes(2);
});

test('Print still works when the preview fails, and says when it cannot', async () => {
  const { pdfExport, viewer } = await openPreview();
  act(() => viewer().onError());
  expect(screen.getByText("Couldn't show the preview")).toBeVisible();

  pdfExport.print.mockRejectedValue(new Error('No print service'));
  await tap('Print');
  expect(pdfExport.print).toHaveBeenCalledWith(viewer().path);
  expect(screen.getByText("Couldn't start printing")).toBeVisible();
});

test('Regenerate waits for the viewer, but not for ever', async () => {
  await openPreview();
  expect(button('Regenerate')).toBeDisabled();
  await wait(5000);
  expect(button('Regenerate')).toBeEnabled();
});

test('Save to files confirms only a save that happened', async () => {
  const saveToFolder = jest.fn().mockResolvedValueOnce('cancelled').mockResolvedValue('saved');
  await openPreview({ pdfExport: { saveToFolder } });
  await tap('Save to files');
  expect(screen.queryByText('Saved to the folder you chose')).toBeNull();

  await wait(1000);
  await tap('Save to files');
  expect(screen.getByText('Saved to the folder you chose')).toBeVisible();
});

test('Cancel closes the progress dialog and stays in the Editor', async () => {
  await renderApp({ loadPrintFonts: () => new Promise(() => {}) });
  await tap('Load sample', 'Make Puzzle');
  await screen.findByText('Setting the pages');
  await tap('Cancel');
  expect(screen.queryByText('Setting the pages')).toBeNull();
  expect(screen.getByText('Making this uses 1 of your 3 free puzzles')).toBeVisible();
});
