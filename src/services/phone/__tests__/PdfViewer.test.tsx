import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfViewer } from '../PdfViewer';

// Only the native parts are replaced, so react-native-pdf's own JavaScript runs.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'NativePdf');
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
}));

const nativeView = () => screen.UNSAFE_getByType('NativePdf');
const sendFromNative = (message) => fireEvent(nativeView(), 'change', { nativeEvent: { message } });
const newHandlers = () => ({ onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() });

test('the page count, the page in view and a failure are passed on', () => {
  const handlers = newHandlers();
  render(<PdfViewer path="a.pdf" {...handlers} />);
  ['loadComplete|2|612|792|[]', 'pageChanged|1|2', 'error|Load pdf failed'].forEach(sendFromNative);

  expect(handlers.onLoad.mock.calls).toEqual([[2]]);
  expect(handlers.onPageChange.mock.calls).toEqual([[1]]);
  expect(handlers.onError.mock.calls).toEqual([[]]);
});

test('each saved PDF opens in a fresh native view, and a re-render keeps it', () => {
  render(<PdfViewer path="a.pdf" {...newHandlers()} />);
  const first = nativeView();
  expect(first.props.path).toBe('/mock/document/a.pdf');

  screen.rerender(<PdfViewer path="a.pdf" {...newHandlers()} />);
  expect(nativeView() === first).toBe(true);

  screen.rerender(<PdfViewer path="b.pdf" {...newHandlers()} />);
  expect(nativeView() === first).toBe(false);
  expect(nativeView().props.path).toBe('/mock/document/b.pdf');
});
