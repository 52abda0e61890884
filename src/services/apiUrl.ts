import Constants from 'expo-constants';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('The app was built without EXPO_PUBLIC_API_URL.');
  return apiUrl;
}
