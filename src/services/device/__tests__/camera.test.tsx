import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { deviceCamera } from '../camera';

function renderPreview() {
  const props = { onScan: jest.fn(), onReady: jest.fn(), onMountError: jest.fn() };
  render(<deviceCamera.Preview isTorchOn={false} {...props} />);
  return { ...props, viewProps: screen.UNSAFE_getByType(CameraView).props };
}

test.each([
  ['raw when it is usable', { raw: '##PC**A  1##', data: '##PC**A 1##' }, '##PC**A  1##'],
  ['data when raw is absent', { data: '##PC**A##' }, '##PC**A##'],
  ['data when raw is "null"', { raw: 'null', data: '##PC**A##' }, '##PC**A##'],
  ['data when raw holds U+FFFD', { raw: '##PC**R\uFFFDo##', data: '##PC**Río##' }, '##PC**Río##'],
])('reports %s', (_, result, expected) => {
  const { viewProps, onScan } = renderPreview();
  viewProps.onBarcodeScanned(result);

  expect(onScan).toHaveBeenCalledWith(expected);
});

test('scans QR codes only', () => {
  expect(renderPreview().viewProps.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test('leaves autofocus at its default', () => {
  expect(renderPreview().viewProps.autofocus).toBeUndefined();
});

test('reports a camera that did not start', () => {
  const { viewProps, onMountError } = renderPreview();
  viewProps.onMountError({ message: 'Camera in use' });

  expect(onMountError).toHaveBeenCalledWith(new Error('Camera in use'));
});
