import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { PillButton } from '@/components/PillButton';
import { RadioRow } from '@/components/RadioRow';
import { RolePicker } from '@/components/RolePicker';
import { Screen } from '@/components/Screen';
import { OUTCOMES, requiresSignature, type Statement, type StatementInput } from '@/inspection/acknowledgement';
import { MAX_TEXT_LENGTHS } from '@/inspection/limits';
import type { InspectionFile, Party } from '@/inspection/types';
import { spacing } from '@/theme';

import { OUTCOME_BADGES } from './StatementCard';

interface StatementStepProps {
  file: InspectionFile;
  form: UseFormReturn<StatementInput, unknown, Statement>;
  onBack(): void;
  onSubmit(statement: Statement): Promise<void>;
}

export function StatementStep({
  file,
  form: { control, handleSubmit, setValue },
  onBack,
  onSubmit,
}: StatementStepProps) {
  const { t } = useTranslation();
  const role = useController({ control, name: 'role' });
  const outcome = useController({ control, name: 'outcome', rules: { deps: 'remarks' } });
  const remarks = useWatch({ control, name: 'remarks' });
  const selectedOutcome: Statement['outcome'] | undefined = outcome.field.value;
  const isFinalStep = selectedOutcome !== undefined && !requiresSignature(selectedOutcome);
  // Typed remarks stay in view whatever the outcome, so that they are never dropped unseen.
  const hasRemarksField = remarks !== '' || (selectedOutcome !== undefined && selectedOutcome !== 'agrees');
  const pendingParties = file.parties.filter((party) => !file.acknowledgements.some(({ name }) => name === party.name));

  function selectParty(party: Party) {
    setValue('name', party.name, { shouldDirty: true, shouldValidate: true });
    role.field.onChange(party.role);
  }

  return (
    <Screen
      header={{ navigation: 'back', onNavigate: onBack, title: t('acknowledgement.form.title') }}
      footer={
        <Button
          label={t(isFinalStep ? 'acknowledgement.form.save' : 'acknowledgement.form.continue')}
          onPress={handleSubmit(onSubmit)}
        />
      }
    >
      {pendingParties.length > 0 && (
        <View style={styles.parties}>
          {pendingParties.map((party, index) => (
            <PillButton key={index} icon="person-outline" label={party.name} onPress={() => selectParty(party)} />
          ))}
        </View>
      )}
      <ListGroup>
        <FormTextField
          control={control}
          name="name"
          label={t('record.details.name')}
          placeholder={t('record.details.namePlaceholder')}
          maxLength={MAX_TEXT_LENGTHS.personName}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <RolePicker
          label={t('acknowledgement.form.role')}
          fileType={file.type}
          value={role.field.value}
          onChange={role.field.onChange}
        />
      </ListGroup>
      {role.fieldState.invalid && <FieldError message={t('record.roleRequired')} />}
      <ListGroup role="radiogroup" title={t('acknowledgement.form.outcome')}>
        {OUTCOMES.map((value) => (
          <RadioRow
            key={value}
            icon={OUTCOME_BADGES[value].icon}
            title={t(`acknowledgement.outcomes.${value}`)}
            isSelected={value === selectedOutcome}
            onSelect={() => outcome.field.onChange(value)}
          />
        ))}
      </ListGroup>
      {outcome.fieldState.invalid && <FieldError message={t('acknowledgement.form.outcomeRequired')} />}
      {hasRemarksField && (
        <FormTextField
          control={control}
          name="remarks"
          label={t(isFinalStep ? 'acknowledgement.form.optionalRemarks' : 'acknowledgement.form.remarks')}
          maxLength={MAX_TEXT_LENGTHS.remarks}
          hasCounter
          multiline
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  parties: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
