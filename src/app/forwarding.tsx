export { ForwardingScreen as default } from '../screens/sending/ForwardingScreen';
