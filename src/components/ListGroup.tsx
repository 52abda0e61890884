import { Children, createContext, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/createStyles';
import { radii, spacing } from '@/theme';

import { SectionHeader } from './SectionHeader';

/** True inside a `ListGroup`, where a field draws no card of its own. */
export const ListGroupContext = createContext(false);

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  detail?: string;
  role?: 'radiogroup';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A card with a separator between its direct children. */
export function ListGroup({ title, detail, role, 'aria-label': ariaLabel, style, children }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {!!title && <SectionHeader title={title} detail={detail} />}
      <View role={role} aria-label={role && (ariaLabel ?? title)} style={styles.card}>
        <ListGroupContext value={true}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
        </ListGroupContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.separator },
}));
