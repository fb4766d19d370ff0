import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceQrCamera } from './DeviceQrCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

it.each([
  [{ raw: 'URLTO:exact', data: 'reformatted' }, 'URLTO:exact'],
  [{ data: 'exact' }, 'exact'],
])('reports the exact content of %j', (result, expectedContent) => {
  const onScan = jest.fn();
  render(<DeviceQrCamera onScan={onScan} onError={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', result);

  expect(onScan).toHaveBeenCalledWith(expectedContent);
});

it('reports a camera that cannot open', () => {
  const onError = jest.fn();
  render(<DeviceQrCamera onScan={jest.fn()} onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('camera in use'));
});
