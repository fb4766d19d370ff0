export { ErrorScreen as ErrorBoundary } from '../screens/root/ErrorScreen';
export { RootLayout as default } from '../screens/root/RootLayout';

// Puts Home below a deep-linked screen, so that Back has a destination.
export const unstable_settings = { anchor: 'index' };
