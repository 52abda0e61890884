import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useUser } from '@/hooks/useAccount';
import { useEdit } from '@/hooks/useFileEdit';

const LOCATION_DEFAULTS = ['ask', 'on', 'off'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function LocationDefaultControl() {
  const { t } = useTranslation();
  const runEdit = useEdit();
  const locationDefault = useUser()?.locationDefault ?? 'ask';
  return (
    <View>
      <SectionHeader title={t('settings.location.title')} />
      <SegmentedControl
        label={t('settings.location.title')}
        options={LOCATION_DEFAULTS.map((value) => ({ value, label: t(`settings.location.${value}`) }))}
        value={locationDefault}
        onChange={(value) => void runEdit((edits) => edits.setLocationDefault(value))}
      />
    </View>
  );
}

export function AppearanceControl() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <View>
      <SectionHeader title={t('settings.appearance.title')} />
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => {
          updatePreferences({ appearance }).catch(() => toast.error(t('settings.preferenceNotSaved')));
        }}
      />
    </View>
  );
}
