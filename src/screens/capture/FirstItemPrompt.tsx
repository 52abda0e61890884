import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { InspectionFile } from '@/inspection/types';
import { returnToFile } from '@/services/navigation';

/** Stands in for the camera in a file without items, such as a later finding. */
export function FirstItemPrompt({ file, onAddItem }: { file: InspectionFile; onAddItem(): void }) {
  const { t } = useTranslation();
  return (
    <Screen header={{ navigation: 'close', title: file.title, onNavigate: () => returnToFile(file.id) }}>
      <EmptyState
        icon="camera-outline"
        title={t('capture.noItems.title')}
        message={t('capture.noItems.message')}
        action={{ icon: 'add', label: t('capture.extraDamage'), onPress: onAddItem }}
      />
    </Screen>
  );
}
