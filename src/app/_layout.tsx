export { ErrorScreen as ErrorBoundary } from '@/features/navigation/error-screen';
export { RootLayout as default } from '@/features/navigation/root-layout';

// A deep link to a full-screen route opens it above the tabs.
export const unstable_settings = { anchor: '(tabs)' };
