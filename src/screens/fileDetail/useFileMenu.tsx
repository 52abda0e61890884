import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuAction } from '@/components/MenuSheet';
import { navigateBack } from '@/components/ScreenHeader';
import { useExportSheet } from '@/components/useExportSheet';
import { useFileDeletion } from '@/hooks/useFileDeletion';
import { isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';

/** The caller renders `sheets`. */
export function useFileMenu(file: InspectionFile) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { openExportSheet, sheet: exportSheet } = useExportSheet();
  const openExport = () => openExportSheet(file);
  const deleteFileById = useFileDeletion({ onExport: openExport, onConfirm: navigateBack });
  const deleteFile = () => deleteFileById(file.id);

  const shareAction: MenuAction = { label: t('common.share'), icon: 'share-outline', onPress: openExport };
  const actions: MenuAction[] = [
    ...(file.seal ? [shareAction] : []),
    {
      label: t('checklist.title'),
      icon: 'list',
      onPress: () => router.navigate(`/files/${file.id}/checklist`),
    },
    {
      label: t(`checklist.rooms.title.${file.type}`),
      icon: 'grid-outline',
      isDisabled: !isEditable(file),
      onPress: () => router.navigate(`/files/${file.id}/rooms`),
    },
    {
      label: t('fileDetail.menu.deleteFile'),
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: file.status === 'sealing',
      onPress: deleteFile,
    },
  ];

  const sheets = (
    <>
      <MenuSheet title={file.title} actions={actions} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      {exportSheet}
    </>
  );
  return { openMenu: () => setIsMenuOpen(true), deleteFile, sheets };
}
