import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import type { Statement } from '@/inspection/acknowledgement';
import { isSignatureDrawn, isSignatureFull } from '@/inspection/signature';
import type { InspectionFile } from '@/inspection/types';
import { spacing } from '@/theme';

import { SignaturePad } from './SignaturePad';
import { StatementCard } from './StatementCard';

interface SignatureStepProps {
  file: InspectionFile;
  statement: Statement;
  onBack(): void;
  onSave(signatureSvgPath: string): Promise<void>;
}

/** The signature lives only as long as this step, so it never ends up under another statement. */
export function SignatureStep({ file, statement, onBack, onSave }: SignatureStepProps) {
  const { t } = useTranslation();
  const [path, setPath] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isMissing = isSubmitted && !isSignatureDrawn(path);

  async function submitSignature() {
    setIsSubmitted(true);
    if (isSignatureDrawn(path)) await onSave(path);
  }

  function clearSignature() {
    setPath('');
    setIsSubmitted(false);
  }

  const clearButton = (
    <PillButton label={t('acknowledgement.signature.clear')} isDisabled={path === ''} onPress={clearSignature} />
  );
  return (
    <Screen
      header={{ navigation: 'back', onNavigate: onBack, title: t('acknowledgement.signature.title') }}
      // In the footer, the pad stays still and in reach of the thumb, however long the remarks are.
      footer={
        <>
          <View style={styles.toolbar}>
            <View style={styles.message}>
              {isMissing && <FieldError message={t('acknowledgement.signature.required')} />}
              {isSignatureFull(path) && <FieldError message={t('acknowledgement.signature.full')} />}
            </View>
            {clearButton}
          </View>
          <SignaturePad path={path} onChange={setPath} hasError={isMissing} />
          <Button label={t('acknowledgement.signature.save')} onPress={submitSignature} />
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

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
