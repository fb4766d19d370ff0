export { LightScreen as default } from '../screens/light/LightScreen';
