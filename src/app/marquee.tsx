export { MarqueeScreen as default } from '../screens/marquee/MarqueeScreen';
