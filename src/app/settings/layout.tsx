export { LayoutScreen as default } from '../../screens/layout/LayoutScreen';
