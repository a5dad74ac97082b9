export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';
export { RootNavigator as default } from '@/components/shell/root-navigator';

/** Puts Home under a screen that a link opened, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
