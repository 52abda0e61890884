import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SealMark } from './SealMark';

const MAX_MARK_COUNT = 3;

interface CreditSummaryProps {
  heading: string;
  title: string;
  subtitle: string;
  creditCount: number;
}

/** Draws one mark per credit, or a pale one if there is none. */
export function CreditSummary({ heading, title, subtitle, creditCount }: CreditSummaryProps) {
  const markCount = Math.min(Math.max(creditCount, 1), MAX_MARK_COUNT);
  const marks = (
    <View style={styles.marks}>
      {Array.from({ length: markCount }, (_, index) => (
        <SealMark key={index} size={markCount > 2 ? 30 : 42} color={creditCount > 0 ? 'textPrimary' : 'separator'} />
      ))}
    </View>
  );
  return (
    <ListGroup title={heading}>
      <ListRow title={title} subtitle={subtitle} leading={marks} style={styles.row} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 76 },
  marks: { flexDirection: 'row', gap: spacing.xs },
});
