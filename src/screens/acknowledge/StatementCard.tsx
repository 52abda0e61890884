import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeTone } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { createStyles } from '@/hooks/createStyles';
import type { Statement } from '@/inspection/acknowledgement';
import type { AcknowledgementOutcome } from '@/inspection/types';
import { radii, spacing } from '@/theme';

export const OUTCOME_BADGES: Record<AcknowledgementOutcome, { tone: BadgeTone; icon: IconName }> = {
  agrees: { tone: 'success', icon: 'checkmark-circle-outline' },
  agrees_with_remarks: { tone: 'info', icon: 'chatbubble-ellipses-outline' },
  declines_to_sign: { tone: 'warning', icon: 'close-circle-outline' },
  absent: { tone: 'neutral', icon: 'person-remove-outline' },
};

interface StatementCardProps extends PropsWithChildren {
  statement: Statement;
  /** A control beside the name. */
  action?: ReactNode;
}

export function StatementCard({ statement, action, children }: StatementCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.person}>
          <AppText variant="footnote" color="textSecondary">
            {t(`record.roles.${statement.role}`)}
          </AppText>
          <AppText variant="headline">{statement.name}</AppText>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <Badge label={t(`acknowledgement.outcomes.${statement.outcome}`)} {...OUTCOME_BADGES[statement.outcome]} />
      {!!statement.remarks && <AppText variant="callout">{statement.remarks}</AppText>}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  person: { flex: 1 },
  // Aligns the icon, not its larger target, with the card's padding.
  action: { marginTop: -spacing.sm, marginRight: -spacing.md },
}));
