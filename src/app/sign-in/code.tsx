export { CodeScreen as default } from '@/screens/signIn/CodeScreen';
