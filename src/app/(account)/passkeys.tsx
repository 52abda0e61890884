export { PasskeysScreen as default } from '@/screens/passkeys/PasskeysScreen';
