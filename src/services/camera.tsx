import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { Camera, CameraPreviewProps, CodeScannerProps } from './types';

const PICTURE_OPTIONS = {
  // iOS encodes the JPEG itself; the default quality of 1 makes very large files.
  quality: 0.85,
  // Android then stores the sensor's JPEG without decoding it, which can run out of memory.
  skipProcessing: true,
  // iOS then copies no camera metadata. Neither system adds a position unless `additionalExif` has one.
  exif: false,
};

function Preview({ ref, isTorchOn, zoom, style, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraViewRef.current?.takePictureAsync(PICTURE_OPTIONS);
      // iOS reports a failed write as a picture without a URI.
      if (!picture?.uri || !new File(picture.uri).size) throw new Error('The camera returned no image data.');
      return picture.uri;
    },
  }));

  return (
    <View style={[styles.frame, style]}>
      <CameraView
        ref={cameraViewRef}
        style={styles.preview}
        ratio="4:3"
        animateShutter={false}
        responsiveOrientationWhenOrientationLocked
        enableTorch={isTorchOn}
        zoom={zoom}
        onCameraReady={onReady}
        onMountError={onError}
      />
    </View>
  );
}

function CodeScanner({ isTorchOn, zoom, style, onScan, onError }: CodeScannerProps) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      zoom={zoom}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  async getPermission() {
    const { granted, canAskAgain } = await ExpoCamera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    // Android reports an expired "Only this time" grant as denied, although it can prompt again.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  openSettings: () => Linking.openSettings(),
  Preview,
  CodeScanner,
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  // iOS crops the photo to the preview's aspect ratio, so the preview keeps the sensor's in any frame.
  preview: { width: '100%', aspectRatio: 3 / 4 },
});
