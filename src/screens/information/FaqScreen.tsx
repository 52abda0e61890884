import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LargeTitle } from '@/components/LargeTitle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { sizes, spacing } from '@/theme';

function FaqEntry({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      />
      {isExpanded && (
        <AppText variant="callout" color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </View>
  );
}

export function FaqScreen() {
  const { t } = useTranslation();
  const entries = t('settings.faq.entries', { returnObjects: true });
  return (
    <Screen header={{ navigation: 'back' }}>
      <LargeTitle title={t('settings.faq.title')} />
      <ListGroup>
        {Object.entries(entries).map(([name, entry]) => (
          <FaqEntry key={name} {...entry} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: sizes.button },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
