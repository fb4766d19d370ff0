export { QrMakerScreen as default } from '../screens/qr/maker/QrMakerScreen';
