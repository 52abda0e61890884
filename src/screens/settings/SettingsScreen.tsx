import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LargeTitle } from '@/components/LargeTitle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { sizes, spacing } from '@/theme';

import { AccountList } from './AccountList';
import { CreditList } from './CreditList';
import { AppearanceControl, LanguageControl, LocationDefaultControl } from './PreferenceControls';
import { SignOutRow } from './SignOutRow';

const HELP_PAGES = [
  { name: 'about', icon: 'information-circle-outline' },
  { name: 'faq', icon: 'help-circle-outline' },
  { name: 'privacy', icon: 'hand-left-outline' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { hasLargeTitles } = useServices().presentation;

  return (
    <Screen header={hasLargeTitles ? { largeTitle: t('settings.title') } : undefined}>
      {!hasLargeTitles && (
        <View style={styles.title}>
          <LargeTitle title={t('settings.title')} />
        </View>
      )}
      <AccountList />
      <CreditList />
      <LocationDefaultControl />
      <AppearanceControl />
      <LanguageControl />
      <ListGroup title={t('settings.help')}>
        {HELP_PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.${name}.title`)}
            onPress={() => router.navigate(`/${name}`)}
          />
        ))}
      </ListGroup>
      <ListGroup style={styles.accountActions}>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          color="error"
          title={t('settings.deleteAccount.title')}
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
      <AppText variant="footnote" color="textSecondary">
        {t('settings.legalNotice')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The height of a header, so that the title sits where it does on the Files tab.
  title: { paddingTop: sizes.touchTarget + 2 * spacing.sm },
  accountActions: { marginTop: spacing.sm },
});
