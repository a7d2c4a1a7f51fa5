// Renders react-native-pdf's own component, down to its native view.
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import pdfViewer from '../../src/services/pdfViewer';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

const renderNativeView = async (props) => {
  render(<pdfViewer.PdfView uri="file:///app%20data/files/1" {...props} />);
  await act(async () => {});
  return screen.UNSAFE_getByType('RNPDFPdfView');
};

const emitNativeMessage = (nativeView, message) =>
  fireEvent(nativeView, 'change', { nativeEvent: { message } });

test('opens a local file by its decoded path', async () => {
  const nativeView = await renderNativeView();

  expect(nativeView.props.path).toBe('/app data/files/1');
});

test("overrides the library's default of trusting every certificate", async () => {
  const nativeView = await renderNativeView();

  expect(nativeView.props.trustAllCerts).toBe(false);
});

test('reports a page change', async () => {
  const onPageChange = jest.fn();
  const nativeView = await renderNativeView({ onPageChange });

  emitNativeMessage(nativeView, 'pageChanged|2|5');

  expect(onPageChange).toHaveBeenCalledWith({ pageNumber: 2, pageCount: 5 });
});

test('reports a file that cannot be read', async () => {
  const onError = jest.fn();
  const nativeView = await renderNativeView({ onError });

  emitNativeMessage(nativeView, 'error|Load pdf failed');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
