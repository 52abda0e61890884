import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEdit } from '@/hooks/useFileEdit';
import { requiresSignature, statementSchema, type Statement } from '@/inspection/acknowledgement';
import { serializeContent } from '@/inspection/content';
import type { InspectionFile } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';

import { ReviewStep } from './ReviewStep';
import { SignatureStep } from './SignatureStep';
import { StatementStep } from './StatementStep';

export type Signer = 'owner' | 'otherParty';

type Step = { name: 'review' | 'statement' | 'handBack' } | { name: 'signature'; statement: Statement };

interface AcknowledgementFlowProps {
  file: InspectionFile;
  signer: Signer;
  onExit(): void;
}

function HandBackStep({ onExit }: { onExit(): void }) {
  const { t } = useTranslation();
  useAnnouncement(t('acknowledgement.handBack.message'));
  return (
    <Screen>
      <EmptyState
        illustration={<IconCircle icon="checkmark" color="success" backgroundColor="successSurface" />}
        title={t('acknowledgement.handBack.title')}
        message={t('acknowledgement.handBack.message')}
        action={{ label: t('acknowledgement.handBack.action'), onPress: onExit }}
      />
    </Screen>
  );
}

function ChangedFileStep({ onReview }: { onReview(): void }) {
  const { t } = useTranslation();
  useAnnouncement(t('acknowledgement.changed.title'));
  return (
    <Screen>
      <EmptyState
        icon="sync-outline"
        title={t('acknowledgement.changed.title')}
        message={t('acknowledgement.changed.message')}
        action={{ label: t('acknowledgement.changed.action'), onPress: onReview }}
      />
    </Screen>
  );
}

export function AcknowledgementFlow({ file, signer, onExit }: AcknowledgementFlowProps) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const runEdit = useEdit();
  const [step, setStep] = useState<Step>({ name: 'review' });
  const [shownFile, setShownFile] = useState(file);
  const form = useForm({ resolver: zodResolver(statementSchema), defaultValues: { name: '', remarks: '' } });
  const { isDirty } = form.formState;

  async function confirmExit() {
    const isConfirmed =
      (signer === 'owner' && !isDirty) ||
      (await presentation.confirm({
        title: t('acknowledgement.leave.title'),
        message: t(`acknowledgement.leave.messages.${signer}`),
        confirmLabel: t('common.leave'),
        cancelLabel: t('common.stay'),
        isDestructive: true,
      }));
    if (isConfirmed) onExit();
  }

  async function showPreviousStep() {
    if (step.name === 'review') await confirmExit();
    if (step.name === 'statement') setStep({ name: 'review' });
    if (step.name === 'signature') setStep({ name: 'statement' });
  }

  // Android's back button moves between the steps, and never closes the route.
  usePreventRemove(true, () => void showPreviousStep());

  async function saveAcknowledgement(statement: Statement, signatureSvgPath: string | null) {
    if (!(await runEdit((edits) => edits.addAcknowledgement(shownFile, { ...statement, signatureSvgPath })))) return;
    playHaptic('success');
    if (signer === 'owner') onExit();
    else setStep({ name: 'handBack' });
  }

  async function submitStatement(statement: Statement) {
    if (requiresSignature(statement.outcome)) setStep({ name: 'signature', statement });
    else await saveAcknowledgement(statement, null);
  }

  function restartReview() {
    setShownFile(file);
    setStep({ name: 'review' });
  }

  if (step.name === 'handBack') return <HandBackStep onExit={onExit} />;
  if (serializeContent(file) !== serializeContent(shownFile)) return <ChangedFileStep onReview={restartReview} />;
  if (step.name === 'signature') {
    const saveSignature = (path: string | null) => saveAcknowledgement(step.statement, path);
    return <SignatureStep file={file} statement={step.statement} onBack={showPreviousStep} onSave={saveSignature} />;
  }
  if (step.name === 'statement') {
    return <StatementStep file={file} form={form} onBack={showPreviousStep} onSubmit={submitStatement} />;
  }
  return <ReviewStep file={file} onClose={showPreviousStep} onContinue={() => setStep({ name: 'statement' })} />;
}
