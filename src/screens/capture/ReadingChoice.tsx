import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { AMBIGUOUS_READING_ERROR, type ItemDetails, type ItemDetailsValues } from '@/inspection/itemDetails';
import { formatReading, parseReading } from '@/inspection/readings';
import { spacing } from '@/theme';

interface ReadingChoiceProps {
  control: Control<ItemDetailsValues, unknown, ItemDetails>;
  onChoose(value: string): unknown;
}

/** Offers both meanings of an ambiguous reading. It replaces the Save button, where no keyboard can hide it. */
export function ReadingChoice({ control, onChoose }: ReadingChoiceProps) {
  const { t } = useTranslation();
  const [entry, unit] = useWatch({ control, name: ['entry', 'unit'] });
  const reading = parseReading(entry.text);
  const values = reading.status === 'ambiguous' ? reading.values : [];
  return (
    <>
      <FieldError message={t(AMBIGUOUS_READING_ERROR)} />
      <View style={styles.row}>
        {values.map((value) => (
          <Button
            key={value}
            label={formatReading({ value, unit }) ?? value}
            style={styles.button}
            onPress={() => onChoose(value)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
