export { TabStack as default } from '@/screens/navigation/TabStack';
