import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';

interface EmailFieldProps {
  control: Control<{ email: string }>;
  label: string;
  autoFocus?: boolean;
  /** Undefined while the form cannot be sent. */
  onSubmitEditing: (() => void) | undefined;
}

export function EmailField(props: EmailFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name="email"
      placeholder={t('signIn.emailPlaceholder')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      enterKeyHint="send"
      inputMode="email"
    />
  );
}
