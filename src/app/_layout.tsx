export { CrashScreen as ErrorBoundary } from '@/screens/fallbacks/CrashScreen';
export { RootLayout as default } from '@/screens/navigation/RootLayout';
