export { ErrorScreen as ErrorBoundary } from '../../screens/root/ErrorScreen';
export { MainLayout as default } from '../../screens/root/MainLayout';

// Puts Home below a deep-linked screen, so that Back has a destination.
export const unstable_settings = { anchor: 'index' };
