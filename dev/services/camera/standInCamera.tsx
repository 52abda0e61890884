import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFile } from '@/hooks/useFile';
import type { Camera, CameraPreviewProps, CodeScannerProps } from '@/services/types';

import { getSwitch, setSwitch } from '../switches';
import { type SceneName, selectScene } from './selectScene';

// The interval at which expo-camera repeats a code that stays in view.
const SCAN_INTERVAL_MS = 500;
const MAX_ZOOM_FACTOR = 8;

export interface SceneSource {
  getUri(scene: SceneName): string;
  /** Writes the scene's JPEG followed by `trailer` to the cache, and returns the URI. */
  writePhoto(scene: SceneName, trailer: string): Promise<string>;
}

function useCurrentScene(): SceneName | null {
  const { fileId, itemId } = useLocalSearchParams<{ fileId: string; itemId?: string }>();
  const file = useFile(fileId).data;
  if (!file) return null;
  const item = file.items.find(({ id }) => id === itemId) ?? file.items.find(({ state }) => state === 'todo');
  return selectScene(item?.templateKey ?? null, file.context);
}

function useCameraStart(onReady: (() => void) | undefined, onError: () => void): void {
  const start = useEffectEvent(() => (getSwitch('isCameraBroken') ? onError() : onReady?.()));
  useEffect(() => {
    const timer = setTimeout(start);
    return () => clearTimeout(timer);
  }, []);
}

function CodeScanner({ style, onScan, onError }: CodeScannerProps) {
  useCameraStart(undefined, onError);
  const scan = useEffectEvent(() => {
    const text = getSwitch('scannedText');
    if (text) onScan(text);
  });
  useEffect(() => {
    const timer = setInterval(scan, SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <View style={[styles.frame, style]} />;
}

export function createStandInCamera(sceneSource: SceneSource): Camera {
  function Preview({ ref, zoom, style, onReady, onError }: CameraPreviewProps) {
    const scene = useCurrentScene();
    useCameraStart(onReady, onError);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (getSwitch('isShutterBroken')) throw new Error('The isShutterBroken switch is on.');
        // Cameras append data after the image too. Here it gives each shot its own hash.
        return sceneSource.writePhoto(scene ?? 'living-room-wall', randomUUID());
      },
    }));
    if (getSwitch('isCameraCrashing')) throw new Error('The isCameraCrashing switch is on.');

    return (
      <View style={[styles.frame, style]}>
        <Image
          source={scene && { uri: sceneSource.getUri(scene) }}
          accessibilityLabel=""
          style={[styles.scene, { transform: [{ scale: MAX_ZOOM_FACTOR ** zoom }] }]}
        />
      </View>
    );
  }

  const getPermission = async () => getSwitch('cameraPermission') ?? 'granted';
  return {
    getPermission,
    async requestPermission() {
      if (getSwitch('cameraPermission') === 'undetermined') setSwitch('cameraPermission', 'granted');
      return getPermission();
    },
    // Stands for the user who allows the camera in the system's settings.
    openSettings: async () => setSwitch('cameraPermission', 'granted'),
    Preview,
    CodeScanner,
  };
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', backgroundColor: '#1C1C1E' },
  scene: { width: '100%', aspectRatio: 3 / 4 },
});
