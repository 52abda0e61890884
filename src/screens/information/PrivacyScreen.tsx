import { useTranslation } from 'react-i18next';

import { LargeTitle } from '@/components/LargeTitle';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';

import { TopicRow } from './TopicRow';

const SECTIONS = [
  { name: 'storage', icon: 'server-outline' },
  { name: 'encryption', icon: 'lock-closed-outline' },
  { name: 'location', icon: 'location-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'sharing', icon: 'people-outline' },
  { name: 'crashes', icon: 'bug-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={{ navigation: 'back' }}>
      <LargeTitle title={t('settings.privacy.title')} subtitle={t('settings.privacy.subtitle')} />
      <ListGroup>
        {SECTIONS.map(({ name, icon }) => (
          <TopicRow
            key={name}
            icon={icon}
            title={t(`settings.privacy.sections.${name}.title`)}
            text={t(`settings.privacy.sections.${name}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
