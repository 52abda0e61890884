import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { SealClaims } from '@/components/SealClaims';
import { SealMark } from '@/components/SealMark';
import { spacing } from '@/theme';

import { TopicRow } from './TopicRow';

const STEPS = [
  { name: 'photograph', icon: 'camera-outline' },
  { name: 'seal', icon: 'lock-closed-outline' },
  { name: 'share', icon: 'share-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;

  return (
    <Screen header={{ navigation: 'back', title: t('settings.about.title') }}>
      <View style={styles.identity}>
        <SealMark size={72} />
        <AppText variant="title" style={styles.name}>
          {t('signIn.appName')}
        </AppText>
        {!!version && (
          <AppText variant="footnote" color="textSecondary">
            {t('settings.about.version', { version })}
          </AppText>
        )}
      </View>
      <ListGroup title={t('settings.about.stepsTitle')}>
        {STEPS.map(({ name, icon }) => (
          <TopicRow
            key={name}
            icon={icon}
            title={t(`settings.about.steps.${name}.title`)}
            text={t(`settings.about.steps.${name}.text`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.about.claimsTitle')}>
        <SealClaims style={styles.claims} />
      </ListGroup>
      <AppText variant="footnote" color="textSecondary">
        {t('settings.legalNotice')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.sm },
  name: { marginTop: spacing.sm },
  claims: { padding: spacing.lg },
});
