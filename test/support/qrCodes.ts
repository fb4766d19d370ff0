import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

/** Returns the content of the one code that the rendered screen shows. */
export function getVisibleCodeContent(): string {
  return screen.getByTestId('qr-code').findByType(QRCode).props.value;
}
