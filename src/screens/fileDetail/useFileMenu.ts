import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useExportSheet } from '@/components/useExportSheet';
import { useFileDeletion } from '@/hooks/useFileDeletion';
import { isEditable } from '@/inspection/status';
import type { InspectionFile } from '@/inspection/types';
import { navigateBack } from '@/services/navigation';
import type { MenuAction, MenuProps } from '@/services/types';

/** The caller renders `exportSheet`. */
export function useFileMenu(file: InspectionFile) {
  const { t } = useTranslation();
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

  const menu: MenuProps = { label: t('fileDetail.menu.open'), title: file.title, actions };
  return { menu, deleteFile, exportSheet };
}
