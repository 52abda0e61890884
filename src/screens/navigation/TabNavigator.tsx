import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';

export function TabNavigator() {
  const { Tabs } = useServices().presentation;
  const { t } = useTranslation();
  return (
    <Tabs
      tabs={[
        { routeName: 'index', icon: 'files', label: t('common.tabs.files') },
        { routeName: 'scanner', icon: 'verify', label: t('common.tabs.verify') },
        { routeName: 'settings', icon: 'settings', label: t('common.tabs.settings') },
      ]}
    />
  );
}
