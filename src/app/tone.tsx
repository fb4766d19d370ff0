export { ToneScreen as default } from '../screens/tone/ToneScreen';
