import { Asset } from 'expo-asset';

export async function fetchAsset(assetId: number): Promise<Blob> {
  const { uri } = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}.`);
  return response.blob();
}
