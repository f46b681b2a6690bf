import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import Pdf from 'react-native-pdf';
import { DevicePdfViewer } from '@/services/device/DevicePdfViewer';
import type { PdfViewerHandle, PdfViewerProps } from '@/services/interfaces/PdfViewer';

// The library's own JavaScript runs; only its native parts are replaced.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} } }));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'NativePdfView',
  Commands: {},
}));

function renderViewer(props: Partial<PdfViewerProps> = {}) {
  const allProps = {
    source: { path: 'library/a.pdf', uri: 'file:///app%20data/library/a.pdf', password: 'secret' },
    initialPageNumber: 4,
    backgroundColor: '#000000',
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
    ...props,
  };
  render(<DevicePdfViewer {...allProps} />);
  return allProps;
}

const getNativeView = () => screen.root.find((node) => String(node.type) === 'NativePdfView');
const sendNativeMessage = (message: string) =>
  fireEvent(getNativeView(), 'change', { nativeEvent: { message } });

it('gives the native view a decoded path, the password and the page', () => {
  renderViewer();
  expect(getNativeView().props).toMatchObject({
    path: '/app data/library/a.pdf',
    password: 'secret',
    page: 4,
    fitPolicy: 0,
    maxScale: 5,
  });
});

it('keeps the native page prop when initialPageNumber changes', () => {
  const props = renderViewer();
  screen.rerender(<DevicePdfViewer {...props} initialPageNumber={9} />);
  expect(getNativeView().props.page).toBe(4);
});

it('reports the page count', () => {
  const { onLoad } = renderViewer();
  sendNativeMessage('loadComplete|12|595|842|[]');
  expect(onLoad).toHaveBeenCalledWith(12);
});

it('reports the current page', () => {
  const { onPageChange } = renderViewer();
  sendNativeMessage('pageChanged|5|12');
  expect(onPageChange).toHaveBeenCalledWith(5);
});

it.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed. path=/a.pdf', 'corruptFile'],
])('maps the error %j to %s', (message, expectedCode) => {
  const { onError } = renderViewer();
  sendNativeMessage(`error|${message}`);
  expect(onError).toHaveBeenCalledWith(expectedCode);
});

it('goes to a page with the setPage command', () => {
  const setPage = jest.spyOn(Pdf.prototype, 'setPage').mockImplementation(() => {});
  const ref = createRef<PdfViewerHandle>();
  renderViewer({ ref });
  ref.current!.goToPage(7);
  expect(setPage).toHaveBeenCalledWith(7);
});
