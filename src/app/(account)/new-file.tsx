export { NewFileScreen as default } from '@/screens/newFile/NewFileScreen';
