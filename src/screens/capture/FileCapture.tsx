import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { ExtraDamageSheet } from '@/components/ExtraDamageSheet';
import { findNextTodoItem } from '@/inspection/checklist';
import type { InspectionFile } from '@/inspection/types';

import { FirstItemPrompt } from './FirstItemPrompt';
import { ItemCapture } from './ItemCapture';
import { RetakeCapture } from './RetakeCapture';

export interface CaptureParams {
  /** Defaults to the first item to do. */
  itemId?: string;
  /** Retakes this photo instead of following the checklist. */
  replacedPhotoId?: string;
}

/** Decides which item shows and which comes next. The current item lives in the route's `itemId`. */
export function FileCapture({ file, itemId, replacedPhotoId }: CaptureParams & { file: InspectionFile }) {
  const isFocused = useIsFocused();
  const [isAddingExtra, setIsAddingExtra] = useState(file.items.length === 0);
  const [interruptedItemId, setInterruptedItemId] = useState<string>();

  const findItem = (id: string | undefined) => file.items.find((candidate) => candidate.id === id);
  const replacedPhoto = file.photos.find(({ id }) => id === replacedPhotoId);
  const item = findItem(replacedPhoto?.itemId ?? itemId) ?? findNextTodoItem(file.items) ?? file.items[0];
  const interruptedItem = item?.isExtra && item.id !== interruptedItemId ? findItem(interruptedItemId) : undefined;

  // A default item is written to the route, or its first photo would move Capture on to the next one.
  const shownItemId = item?.id;
  useEffect(() => {
    if (isFocused && shownItemId && shownItemId !== itemId) router.setParams({ itemId: shownItemId });
  }, [isFocused, shownItemId, itemId]);

  function showItem(nextItemId: string) {
    setInterruptedItemId(undefined);
    router.setParams({ itemId: nextItemId });
  }

  function showExtraItem(extraItemId: string) {
    setInterruptedItemId((interruptedItem ?? item)?.id);
    router.setParams({ itemId: extraItemId });
  }

  if (item && replacedPhotoId) return <RetakeCapture file={file} item={item} replacedPhoto={replacedPhoto} />;
  return (
    <>
      {item ? (
        <ItemCapture
          file={file}
          item={item}
          nextItem={interruptedItem ?? findNextTodoItem(file.items, item.id)}
          onShowItem={showItem}
          onAddExtra={() => setIsAddingExtra(true)}
        />
      ) : (
        <FirstItemPrompt file={file} onAddItem={() => setIsAddingExtra(true)} />
      )}
      {isAddingExtra && (
        <ExtraDamageSheet
          file={file}
          defaultZone={item?.zone}
          onAdded={showExtraItem}
          onClosed={() => setIsAddingExtra(false)}
        />
      )}
    </>
  );
}
