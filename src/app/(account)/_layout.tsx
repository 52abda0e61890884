export { AccountNavigator as default } from '@/screens/navigation/AccountNavigator';

// A deep link to a file gets the tabs beneath it, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
