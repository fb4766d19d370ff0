export { SendSoundScreen as default } from '../screens/sendSound/SendSoundScreen';
