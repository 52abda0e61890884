import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useLocationChoice } from '@/components/useLocationChoice';
import { useEdit } from '@/hooks/useFileEdit';
import { buildFollowUpFile, buildLaterFindingFile } from '@/inspection/followUp';
import type { InspectionFile } from '@/inspection/types';

import { LinkedFileSheet, type LinkedFileKind } from './LinkedFileSheet';

const FILE_BUILDERS = { followUp: buildFollowUpFile, laterFinding: buildLaterFindingFile };

/** Explains the new file, asks about location, creates the file and opens Capture. The caller renders `sheets`. */
export function useLinkedFileCreation(sealedFile: InspectionFile) {
  const runEdit = useEdit();
  const { chooseLocation, sheet: locationSheet } = useLocationChoice();
  const [kind, setKind] = useState<LinkedFileKind>('followUp');
  const [isOpen, setIsOpen] = useState(false);
  const isConfirmedRef = useRef(false);

  function offerLinkedFile(offeredKind: LinkedFileKind) {
    setKind(offeredKind);
    setIsOpen(true);
  }

  function confirmOffer() {
    isConfirmedRef.current = true;
    setIsOpen(false);
  }

  // It runs after the sheet has closed, because iOS cannot present the location question over a dismissing sheet.
  async function createFileIfConfirmed() {
    if (!isConfirmedRef.current) return;
    isConfirmedRef.current = false;
    const locationEnabled = await chooseLocation();
    if (locationEnabled === null) return;
    await runEdit(async (edits) => {
      const fileId = await edits.createFile({ ...FILE_BUILDERS[kind](sealedFile), locationEnabled });
      router.push(`/files/${fileId}`);
      router.push(`/files/${fileId}/capture`);
    });
  }

  const sheets = (
    <>
      <LinkedFileSheet
        file={sealedFile}
        kind={kind}
        isOpen={isOpen}
        onConfirm={confirmOffer}
        onClose={() => setIsOpen(false)}
        onClosed={() => void createFileIfConfirmed()}
      />
      {locationSheet}
    </>
  );
  return { offerLinkedFile, sheets };
}
