export { MarqueeSignalScreen as default } from '../screens/marquee/MarqueeSignalScreen';
