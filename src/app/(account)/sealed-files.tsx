export { SealedFilesScreen as default } from '@/screens/deleteAccount/SealedFilesScreen';
