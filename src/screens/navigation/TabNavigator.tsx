import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';

export function TabNavigator() {
  const { Tabs } = useServices().presentation;
  const { t } = useTranslation();
  return (
    <Tabs
      tabs={[
        { routeName: '(files)', icon: 'files', label: t('files.title') },
        { routeName: 'scanner', icon: 'verify', label: t('verify.title') },
        { routeName: 'settings', icon: 'settings', label: t('settings.title') },
      ]}
    />
  );
}
