export { SafetyNoticeScreen as default } from '../../screens/settings/SafetyNoticeScreen';
