export { BeaconSignalScreen as default } from '../screens/beacon/BeaconSignalScreen';
