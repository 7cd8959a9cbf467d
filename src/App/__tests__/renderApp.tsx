import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '@/stores/__tests__/fakeDevice';

import { App } from '../App';

// Slower than a double tap, and quicker than the autosave.
const TAP_PAUSE_MS = 400;

/** Renders the whole app on a fake device. The returned `viewer()` has the PDF viewer's props. */
export async function renderApp(overrides = {}, device = createFakeDevice()) {
  const PdfViewer = jest.fn(() => null);
  const pdfExport = { print: jest.fn(async () => {}), share: jest.fn(async () => {}) };
  render(<App services={device.services({ PdfViewer, pdfExport, ...overrides })} />);
  await wait(0);
  return { device, pdfExport, viewer: () => PdfViewer.mock.lastCall[0] };
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const button = (name) => screen.getByRole('button', { name });
export const field = (label) => screen.getByLabelText(label);
export const type = (label, text) => fireEvent.changeText(field(label), text);

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(button(name));
    await wait(TAP_PAUSE_MS);
  }
}
