import { SCENE_ASSETS } from '../camera/scenes';
import type { SceneName } from '../camera/selectScene';
import type { SceneSource } from '../camera/standInCamera';
import { fetchAsset } from './fetchAsset';

export async function loadSceneSource(): Promise<SceneSource> {
  const entries = Object.entries(SCENE_ASSETS).map(async ([name, assetId]) => {
    const blob = await fetchAsset(assetId);
    return [name, { blob, uri: URL.createObjectURL(blob) }];
  });
  const scenes: Record<SceneName, { blob: Blob; uri: string }> = Object.fromEntries(await Promise.all(entries));
  return {
    getUri: (scene) => scenes[scene].uri,
    writePhoto: async (scene, trailer) =>
      URL.createObjectURL(new Blob([scenes[scene].blob, trailer], { type: 'image/jpeg' })),
  };
}
