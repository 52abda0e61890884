import { Controller, useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { RolePicker } from '@/components/RolePicker';
import { SectionHeader } from '@/components/SectionHeader';
import { suggestRole, type Details, type DetailsInput } from '@/inspection/details';
import { MAX_PARTY_COUNT, MAX_TEXT_LENGTHS } from '@/inspection/limits';
import type { FileType } from '@/inspection/types';
import { spacing } from '@/theme';

interface PartyFieldsProps {
  control: Control<DetailsInput, unknown, Details>;
  fileType: FileType;
}

export function PartyFields({ control, fileType }: PartyFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'parties' });
  const parties = useWatch({ control, name: 'parties' });

  return (
    <View>
      <SectionHeader title={t('record.details.parties')} />
      <View style={styles.cards}>
        {fields.map(({ id }, index) => (
          <ListGroup key={id}>
            <View style={styles.nameRow}>
              <View style={styles.name}>
                <FormTextField
                  control={control}
                  name={`parties.${index}.name`}
                  label={t('record.details.name')}
                  aria-label={t('record.details.partyName', { number: index + 1 })}
                  placeholder={t('record.details.namePlaceholder')}
                  maxLength={MAX_TEXT_LENGTHS.personName}
                  autoCapitalize="words"
                  autoCorrect={false}
                  enterKeyHint="done"
                />
              </View>
              <IconButton
                variant="plain"
                icon="remove-circle-outline"
                label={t('record.details.removeParty', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
            <Controller
              control={control}
              name={`parties.${index}.role`}
              render={({ field }) => (
                <RolePicker
                  label={t('record.details.partyRole', { number: index + 1 })}
                  fileType={fileType}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </ListGroup>
        ))}
        {fields.length < MAX_PARTY_COUNT && (
          <ListGroup>
            <ListRow
              icon="add"
              title={t('record.details.addParty')}
              hasChevron={false}
              onPress={() => append({ name: '', role: suggestRole(fileType, parties) })}
            />
          </ListGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  nameRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  name: { flex: 1 },
});
