export { DeleteDataScreen as default } from '../../screens/settings/DeleteDataScreen';
