export { CprScreen as default } from '../screens/cpr/CprScreen';
