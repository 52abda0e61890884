import { router, type Href } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileEdit } from '@/hooks/useFileEdit';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { getItemPhotos } from '@/inspection/checklist';
import type { InspectionFile, Item, ItemEdit, Photo } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { returnToFile } from '@/services/navigation';
import { toast } from '@/services/toast';
import type { CameraHandle } from '@/services/types';

import { ActionBar } from './ActionBar';
import { CameraScreen } from './CameraScreen';
import { CaptureHeader } from './CaptureHeader';
import { ConditionBand } from './ConditionBand';
import { HintBand } from './HintBand';
import { ItemDetailsSheet } from './ItemDetailsSheet';
import { ItemPhotoStack } from './ItemPhotoStack';
import { NextItemButton } from './NextItemButton';
import { ReadingPrompt } from './ReadingPrompt';
import { SkipSheet } from './SkipSheet';
import { useItemExit } from './useItemExit';
import { useShutter } from './useShutter';

interface ItemCaptureProps {
  file: InspectionFile;
  item: Item;
  /** Without one, "Next item" leads to the Checklist. */
  nextItem: Item | undefined;
  onShowItem(itemId: string): void;
  onAddExtra(): void;
}

export function ItemCapture({ file, item, nextItem, onShowItem, onAddExtra }: ItemCaptureProps) {
  const { t } = useTranslation();
  const runFileEdit = useFileEdit(file);
  const cameraRef = useRef<CameraHandle>(null);
  const shutter = useShutter(file, cameraRef);
  const leaveItem = useItemExit(file, item, shutter);
  const [openSheet, setOpenSheet] = useState<'skip' | 'details' | 'reading' | null>(null);

  async function openRoute(href: Href) {
    await shutter.waitForExposure();
    router.navigate(href);
  }

  const openChecklist = () => openRoute(`/files/${file.id}/checklist`);
  const openPhoto = (photo: Photo) => openRoute(`/files/${file.id}/photos/${photo.id}`);
  const closeCapture = () => leaveItem(() => shutter.waitForExposure().then(() => returnToFile(file.id)));
  const updateItem = (fields: Omit<ItemEdit, 'id'>) =>
    runFileEdit((edits) => edits.updateItems(file.id, [{ id: item.id, ...fields }]));

  async function showNextItem() {
    playHaptic('selection');
    if (nextItem) onShowItem(nextItem.id);
    else await openChecklist();
  }

  async function toggleSkip() {
    if (item.state === 'todo') return setOpenSheet('skip');
    if (item.state === 'skipped') return updateItem({ skipReason: null });
    toast.info(t('capture.skipKeepsPhotos', { label: item.label }));
    return showNextItem();
  }

  async function removeItem() {
    await showNextItem();
    await runFileEdit((edits) => edits.removeItems(file.id, [item.id]));
  }

  useHardwareBack(closeCapture);

  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <CameraScreen
        file={file}
        item={item}
        cameraRef={cameraRef}
        shutter={shutter}
        header={
          <CaptureHeader
            file={file}
            item={item}
            onClose={closeCapture}
            onOpenChecklist={() => leaveItem(openChecklist)}
          />
        }
        band={
          item.state === 'done' ? (
            <>
              <ReadingPrompt file={file} item={item} onPress={() => setOpenSheet('reading')} />
              <ConditionBand
                key={item.id}
                condition={item.condition}
                onSave={(condition) => updateItem({ condition })}
              />
            </>
          ) : (
            <HintBand file={file} item={item} />
          )
        }
        leading={<ItemPhotoStack key={item.id} photos={getItemPhotos(file, item.id)} onOpenPhoto={openPhoto} />}
        trailing={<NextItemButton nextItem={nextItem} onPress={() => leaveItem(showNextItem)} />}
        actions={
          <ActionBar
            isSkipped={item.state === 'skipped'}
            onToggleSkip={toggleSkip}
            onAddExtra={onAddExtra}
            onOpenDetails={() => setOpenSheet('details')}
          />
        }
        onShutter={() => shutter.fireShutter(item)}
      />
      {openSheet === 'skip' && <SkipSheet file={file} item={item} onSkipped={showNextItem} onClosed={closeSheet} />}
      {(openSheet === 'details' || openSheet === 'reading') && (
        <ItemDetailsSheet
          key={item.id}
          file={file}
          item={item}
          shouldFocusReading={openSheet === 'reading'}
          onOpenPhoto={openPhoto}
          onRemove={removeItem}
          onClosed={closeSheet}
        />
      )}
    </>
  );
}
