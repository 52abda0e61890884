export { NotFoundScreen as default } from '@/screens/fallbacks/NotFoundScreen';
