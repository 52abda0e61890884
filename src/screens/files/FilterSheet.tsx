import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FileFilter } from '@/inspection/fileSearch';

interface FilterSheetProps {
  isOpen: boolean;
  filter: FileFilter;
  resultCount: number;
  onChange(filter: FileFilter): void;
  onClose(): void;
}

export function FilterSheet({ isOpen, filter, resultCount, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const resultText = t('files.filter.resultCount', { count: resultCount });
  useAnnouncement(isOpen ? resultText : undefined);
  return (
    <BottomSheet
      title={t('files.filter.title')}
      subtitle={resultText}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View>
        <SectionHeader title={t('newFile.type')} />
        <SegmentedControl
          label={t('newFile.type')}
          options={[
            { value: 'all', label: t('files.filter.all') },
            { value: 'home', label: t('templates.types.home') },
            { value: 'vehicle', label: t('templates.types.vehicle') },
          ]}
          value={filter.type}
          onChange={(type) => onChange({ ...filter, type })}
        />
      </View>
      <View>
        <SectionHeader title={t('files.filter.status')} />
        <SegmentedControl
          label={t('files.filter.status')}
          options={[
            { value: 'all', label: t('files.filter.all') },
            { value: 'unsealed', label: t('files.filter.unsealed') },
            { value: 'sealed', label: t('files.filter.sealed') },
          ]}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </View>
    </BottomSheet>
  );
}
