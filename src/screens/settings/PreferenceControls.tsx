import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useUser } from '@/hooks/useAccount';
import { useEdit } from '@/hooks/useFileEdit';
import { LANGUAGE_PREFERENCES, type Preferences } from '@/services/preferences';
import { toast } from '@/services/toast';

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

function useSavePreferences() {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  return (changes: Partial<Preferences>) => {
    updatePreferences(changes).catch(() => toast.error(t('settings.preferenceNotSaved')));
  };
}

export function AppearanceControl() {
  const { t } = useTranslation();
  const { preferences } = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <View>
      <SectionHeader title={t('settings.appearance.title')} />
      <SegmentedControl
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => savePreferences({ appearance })}
      />
    </View>
  );
}

export function LanguageControl() {
  const { t } = useTranslation();
  const { preferences } = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <ListGroup title={t('settings.language.title')} role="radiogroup">
      {LANGUAGE_PREFERENCES.map((language) => (
        <RadioRow
          key={language}
          title={language === 'system' ? t('settings.language.system') : t(`common.languages.${language}`)}
          isSelected={language === preferences.language}
          onSelect={() => savePreferences({ language })}
        />
      ))}
    </ListGroup>
  );
}
