export { EmergencyNumberScreen as default } from '../../screens/settings/EmergencyNumberScreen';
