export { PlotScreen as default } from '../screens/plot/PlotScreen';
