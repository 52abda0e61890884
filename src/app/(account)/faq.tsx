export { FaqScreen as default } from '@/screens/information/FaqScreen';
