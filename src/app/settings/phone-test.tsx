export { PhoneTestScreen as default } from '../../screens/receive/phoneTest/PhoneTestScreen';
