import { nativeCamera, takePicture } from '../../tests/support/native/camera';
import { writeCacheFile } from '../../tests/support/native/fileSystem';

import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { camera } from './camera';
import type { CameraHandle, CameraPreviewProps } from './types';

function renderPreview(props?: Partial<CameraPreviewProps>) {
  const ref = createRef<CameraHandle>();
  render(<camera.Preview ref={ref} isTorchOn={false} zoom={0} onReady={jest.fn()} onError={jest.fn()} {...props} />);
  return ref;
}

const getNativeView = () => screen.getByTestId('native-camera');

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expectedState) => {
    nativeCamera.getCameraPermissionsAsync.mockResolvedValue(response);

    expect(await camera.getPermission()).toBe(expectedState);
  });

  it('is denied after a refused prompt, even if Android could prompt again', async () => {
    nativeCamera.requestCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });

    expect(await camera.requestPermission()).toBe('denied');
  });
});

describe('Preview', () => {
  it("returns the photo's URI", async () => {
    const uri = writeCacheFile('shot.jpg', 'jpeg');
    takePicture.mockResolvedValue({ uri });

    expect(await renderPreview().current?.takePhoto()).toBe(uri);
  });

  it('requests a compressed photo with no added metadata', async () => {
    takePicture.mockResolvedValue({ uri: writeCacheFile('shot.jpg', 'jpeg') });

    await renderPreview().current?.takePhoto();

    expect(takePicture).toHaveBeenCalledWith({ quality: 0.85, skipProcessing: true, exif: false });
  });

  it('rejects if the camera returns an empty file', async () => {
    takePicture.mockResolvedValue({ uri: writeCacheFile('shot.jpg', '') });

    await expect(renderPreview().current?.takePhoto()).rejects.toThrow('no image data');
  });

  it('rejects if the camera returns no URI', async () => {
    takePicture.mockResolvedValue({ uri: null });

    await expect(renderPreview().current?.takePhoto()).rejects.toThrow('no image data');
  });

  it('keeps a 3:4 preview in a square frame', () => {
    renderPreview({ style: { width: 300, height: 300 } });

    expect(getNativeView().props.style).toEqual({ width: '100%', aspectRatio: 3 / 4 });
  });

  it('passes the torch and zoom to the native view', () => {
    renderPreview({ isTorchOn: true, zoom: 0.25 });

    expect(getNativeView().props).toMatchObject({ enableTorch: true, zoom: 0.25 });
  });

  it('does not start the barcode scanner', () => {
    renderPreview();

    expect(getNativeView().props.barcodeScannerEnabled).toBe(false);
  });

  it.each([
    ['onCameraReady', 'onReady'],
    ['onMountError', 'onError'],
  ])('forwards %s to %s', (nativeEventName, propName) => {
    const handler = jest.fn();
    renderPreview({ [propName]: handler });

    getNativeView().props[nativeEventName]({ nativeEvent: {} });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

it("reports a QR code's text", () => {
  const onScan = jest.fn();
  render(<camera.CodeScanner isTorchOn={false} zoom={0} onScan={onScan} onError={jest.fn()} />);

  getNativeView().props.onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'https://example.com/verify#a.b' } });

  expect(onScan).toHaveBeenCalledWith('https://example.com/verify#a.b');
});
