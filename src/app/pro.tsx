export { ProScreen as default } from '../screens/pro/ProScreen';
