export { ReadinessScreen as default } from '../../screens/readiness/ReadinessScreen';
