import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toast } from '@/services/toast';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { HashText } from './HashText';
import { IconButton } from './IconButton';

interface KeyValueRowProps {
  label: string;
  value: string;
  format?: 'text' | 'hash' | 'monospace';
  /** Adds a button that copies `value`, without the spaces of the `hash` format. */
  isCopyable?: boolean;
}

export function KeyValueRow({ label, value, format = 'text', isCopyable = false }: KeyValueRowProps) {
  const { t } = useTranslation();

  async function copyValue() {
    const isCopied = await setStringAsync(value).catch(() => false);
    if (isCopied) toast.success(t('common.copied'));
    else toast.error(t('common.copyFailed'));
  }

  return (
    <View style={[styles.row, isCopyable && styles.copyableRow]}>
      <View accessible style={styles.text}>
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
        {format === 'hash' ? (
          <HashText hash={value} />
        ) : (
          <AppText variant={format === 'monospace' ? 'monospace' : 'headline'}>{value}</AppText>
        )}
      </View>
      {isCopyable && (
        <IconButton variant="plain" icon="copy-outline" label={t('common.copy', { label })} onPress={copyValue} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: 10 },
  copyableRow: { paddingRight: spacing.xs },
  text: { flex: 1 },
});
