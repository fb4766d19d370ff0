export { SoundsScreen as default } from '../screens/sounds/SoundsScreen';
