import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './pdf-view';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn(async () => undefined) },
}));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
}));

function renderNativeView(props = {}) {
  render(
    <PdfView uri="file:///cache/report.pdf" onLoad={() => {}} onError={() => {}} {...props} />,
  );
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

it('reads the downloaded file in place, and trusts no unverified certificate', () => {
  expect(renderNativeView().props).toMatchObject({
    path: '/cache/report.pdf',
    trustAllCerts: false,
  });
});

it('reports the page count', () => {
  const onLoad = jest.fn();

  fireEvent(renderNativeView({ onLoad }), 'change', {
    nativeEvent: { message: 'loadComplete|2|595|842' },
  });

  expect(onLoad).toHaveBeenCalledWith(2);
});

it('reports a file that cannot be read', () => {
  const onError = jest.fn();

  fireEvent(renderNativeView({ onError }), 'change', {
    nativeEvent: { message: 'error|Load pdf failed' },
  });

  expect(onError).toHaveBeenCalled();
});
