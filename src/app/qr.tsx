export { QrScreen as default } from '../screens/qr/QrScreen';
