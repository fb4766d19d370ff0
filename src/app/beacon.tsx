export { BeaconScreen as default } from '../screens/beacon/BeaconScreen';
