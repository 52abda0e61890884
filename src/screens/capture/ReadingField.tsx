import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RadioRow } from '@/components/RadioRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import type { ItemDetails, ItemDetailsValues } from '@/inspection/itemDetails';
import { formatReading, MAX_READING_LENGTH, parseReading, type ReadingSpecification } from '@/inspection/readings';
import { spacing } from '@/theme';

interface ReadingFieldProps {
  control: Control<ItemDetailsValues, unknown, ItemDetails>;
  specification: ReadingSpecification;
}

/** The number and its unit. Once an ambiguous number is submitted, its meanings are offered. */
export function ReadingField({ control, specification }: ReadingFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value: entry, onChange },
    fieldState: { error, isDirty },
    formState: { isSubmitted },
  } = useController({ control, name: 'entry' });
  const { field: unitField } = useController({ control, name: 'unit' });
  const { kind, units } = specification;
  const reading = parseReading(entry.text, specification);
  const meanings = isSubmitted && isDirty && reading.status === 'ambiguous' ? reading.values : [];

  return (
    <View>
      <TextField
        ref={ref}
        variant="title"
        label={t(`capture.reading.labels.${kind}`)}
        value={entry.text}
        suffix={unitField.value}
        error={error && t(error.message ?? '', { defaultValue: t('common.invalidValue') })}
        maxLength={MAX_READING_LENGTH}
        inputMode={kind === 'count' ? 'numeric' : 'decimal'}
        enterKeyHint="done"
        onChangeText={(text) => onChange({ text, confirmedValue: null })}
      />
      {meanings.length > 0 && (
        <View role="radiogroup" aria-label={t('capture.reading.meaning')}>
          {meanings.map((value) => (
            <RadioRow
              key={value}
              title={formatReading({ value, unit: unitField.value }) ?? value}
              subtitle={t(value.includes('.') ? 'capture.reading.withDecimals' : 'capture.reading.wholeNumber')}
              isSelected={value === entry.confirmedValue}
              onSelect={() => onChange({ text: entry.text, confirmedValue: value })}
            />
          ))}
        </View>
      )}
      {units.length > 1 && (
        <View style={styles.units}>
          <SegmentedControl
            label={t('capture.reading.unit')}
            options={units.map((unit) => ({ value: unit, label: unit }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  units: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
