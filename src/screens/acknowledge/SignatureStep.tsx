import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { useServices } from '@/contexts/ServicesContext';
import type { Statement } from '@/inspection/acknowledgement';
import { fitSignature, isSignatureDrawn, isSignatureFull } from '@/inspection/signature';
import type { InspectionFile } from '@/inspection/types';

import { SignaturePad } from './SignaturePad';
import { StatementCard } from './StatementCard';

interface SignatureStepProps {
  file: InspectionFile;
  statement: Statement;
  onBack(): void;
  onSave(signatureSvgPath: string | null): Promise<void>;
}

/** The signature lives only as long as this step, so it never ends up under another statement. */
export function SignatureStep({ file, statement, onBack, onSave }: SignatureStepProps) {
  const { t } = useTranslation();
  const { presentation } = useServices();
  const [path, setPath] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isMissing = isSubmitted && !isSignatureDrawn(path);

  async function submitSignature() {
    setIsSubmitted(true);
    if (isSignatureDrawn(path)) await onSave(fitSignature(path));
  }

  /** For a person who cannot draw, such as the user of a screen reader. */
  async function agreeWithoutSignature() {
    const isConfirmed = await presentation.confirm({
      title: t('acknowledgement.signature.skip.title'),
      message: t('acknowledgement.signature.skip.message', { name: statement.name }),
      confirmLabel: t('acknowledgement.form.save'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await onSave(null);
  }

  function clearSignature() {
    setPath('');
    setIsSubmitted(false);
  }

  return (
    <Screen
      header={{ navigation: 'back', onNavigate: onBack, title: t('acknowledgement.signature.title') }}
      // In the footer, the pad stays still and in reach of the thumb, however long the remarks are.
      footer={
        <>
          {isMissing && <FieldError message={t('acknowledgement.signature.required')} />}
          {isSignatureFull(path) && <FieldError message={t('acknowledgement.signature.full')} />}
          <SignaturePad path={path} onChange={setPath} hasError={isMissing} />
          <Button label={t('acknowledgement.signature.save')} onPress={submitSignature} />
          {path === '' ? (
            <Button variant="text" label={t('acknowledgement.signature.skip.action')} onPress={agreeWithoutSignature} />
          ) : (
            <Button variant="text" label={t('acknowledgement.signature.clear')} onPress={clearSignature} />
          )}
        </>
      }
    >
      <AppText variant="callout" color="textSecondary">
        {t('acknowledgement.signature.covers', { title: file.title, count: file.photos.length })}
      </AppText>
      <StatementCard statement={statement} />
    </Screen>
  );
}
