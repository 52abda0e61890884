import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import {
  AMBIGUOUS_READING_ERROR,
  editReadingEntry,
  type ItemDetails,
  type ItemDetailsValues,
} from '@/inspection/itemDetails';
import { MAX_READING_LENGTH, type ReadingSpecification } from '@/inspection/readings';
import { spacing } from '@/theme';

interface ReadingFieldProps {
  control: Control<ItemDetailsValues, unknown, ItemDetails>;
  specification: ReadingSpecification;
  autoFocus: boolean;
}

export function ReadingField({ control, specification, autoFocus }: ReadingFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value: entry, onChange },
    fieldState: { error },
  } = useController({ control, name: 'entry' });
  const { field: unitField } = useController({ control, name: 'unit' });
  const { kind, units } = specification;
  // `ReadingChoice` shows this error, in the sheet's footer.
  const errorKey = error?.message === AMBIGUOUS_READING_ERROR ? undefined : error?.message;

  return (
    <View>
      <TextField
        ref={ref}
        variant="title"
        label={t(`capture.reading.labels.${kind}`)}
        value={entry.text}
        suffix={unitField.value}
        error={errorKey && t(errorKey, { defaultValue: t('common.invalidValue') })}
        maxLength={MAX_READING_LENGTH}
        inputMode={kind === 'count' ? 'numeric' : 'decimal'}
        autoFocus={autoFocus}
        enterKeyHint="done"
        onChangeText={(text) => onChange(editReadingEntry(entry, text, specification))}
      />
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
