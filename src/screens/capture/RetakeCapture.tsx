import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextBand } from '@/components/CameraControls';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { InspectionFile, Item, Photo } from '@/inspection/types';
import { navigateBack } from '@/services/navigation';
import type { CameraHandle } from '@/services/types';

import { CameraScreen } from './CameraScreen';
import { ItemPhotoStack } from './ItemPhotoStack';
import { useShutter } from './useShutter';

interface RetakeCaptureProps {
  file: InspectionFile;
  item: Item;
  /** Undefined once it has been replaced, or deleted on another phone. */
  replacedPhoto: Photo | undefined;
}

/** Takes one photo in place of another, and goes back. */
export function RetakeCapture({ file, item, replacedPhoto }: RetakeCaptureProps) {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const shutter = useShutter(file, cameraRef);

  async function retakePhoto() {
    await shutter.fireShutter(item, replacedPhoto?.id);
    if (await shutter.waitForSavedPhoto(item.id)) navigateBack();
  }

  async function cancelRetake() {
    // A shot that is being saved goes back by itself.
    if (!(await shutter.waitForSavedPhoto(item.id))) navigateBack();
  }

  useHardwareBack(cancelRetake);

  return (
    <CameraScreen
      file={file}
      item={item}
      cameraRef={cameraRef}
      shutter={shutter}
      header={
        <ScreenHeader
          navigation="close"
          onNavigate={cancelRetake}
          overline={t('capture.retake.overline', { zone: item.zone })}
          title={item.label}
        />
      }
      band={<TextBand text={t('capture.retake.hint')} />}
      leading={<ItemPhotoStack photos={replacedPhoto ? [replacedPhoto] : []} />}
      actions={<Button variant="text" label={t('capture.retake.cancel')} onPress={cancelRetake} />}
      onShutter={retakePhoto}
    />
  );
}
