export { PhoneTestScreen as default } from '../../../screens/phoneTest/PhoneTestScreen';
