export { SendingScreen as default } from '../screens/sending/SendingScreen';
