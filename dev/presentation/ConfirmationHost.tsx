import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { createStyles } from '@/hooks/createStyles';
import type { ConfirmationOptions } from '@/services/types';
import { maxFontScale, radii, spacing } from '@/theme';

interface Confirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({ confirmation: null }));

function settleConfirmation(isConfirmed: boolean) {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

export function confirmWithDialog(options: ConfirmationOptions): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation: { ...options, resolve } }));
}

/** Stands in for the system alert. */
export function ConfirmationHost() {
  const styles = useStyles();
  const { confirmation } = useConfirmationStore();
  if (!confirmation) return null;
  const { alternative } = confirmation;

  function chooseAlternative() {
    settleConfirmation(false);
    alternative?.onPress();
  }

  return (
    <Modal transparent aria-label={confirmation.title} onRequestClose={() => settleConfirmation(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={confirmation.title} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
            <AppText role="heading" aria-level={2} variant="subtitle" maxFontSizeMultiplier={maxFontScale.title}>
              {confirmation.title}
            </AppText>
            <AppText variant="callout" color="textSecondary">
              {confirmation.message}
            </AppText>
          </ScrollView>
          {alternative && <Button label={alternative.label} onPress={chooseAlternative} />}
          <Button
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => settleConfirmation(true)}
          />
          <Button variant="secondary" label={confirmation.cancelLabel} onPress={() => settleConfirmation(false)} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 320,
    maxHeight: '100%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  text: { gap: spacing.sm, padding: spacing.sm },
}));
