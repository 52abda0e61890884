export { PrivacyScreen as default } from '@/screens/information/PrivacyScreen';
