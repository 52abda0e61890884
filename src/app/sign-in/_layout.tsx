export { SignInNavigator as default } from '@/screens/signIn/SignInNavigator';
