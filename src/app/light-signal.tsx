export { LightSignalScreen as default } from '../screens/light/LightSignalScreen';
