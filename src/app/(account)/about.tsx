export { AboutScreen as default } from '@/screens/information/AboutScreen';
