import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { ROLES_BY_TYPE } from '@/inspection/details';
import type { FileType, PartyRole } from '@/inspection/types';
import { playHaptic } from '@/services/haptics';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RolePickerProps {
  /** Read by screen readers. */
  label: string;
  fileType: FileType;
  value: PartyRole | undefined;
  onChange(role: PartyRole): void;
  style?: StyleProp<ViewStyle>;
}

/** A row of a `ListGroup`. The roles wrap, because four long words do not fit a segmented control. */
export function RolePicker({ label, fileType, value, onChange, style }: RolePickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectRole(role: PartyRole) {
    playHaptic('selection');
    onChange(role);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.roles, style]}>
      {ROLES_BY_TYPE[fileType].map((role) => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => selectRole(role)}
          style={styles.target}
        >
          <View style={[styles.chip, role === value && styles.selectedChip]}>
            <AppText variant="footnoteStrong" color={role === value ? 'background' : 'textPrimary'} align="center">
              {t(`record.roles.${role}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  roles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 2 },
  chip: {
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSelected,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
}));
