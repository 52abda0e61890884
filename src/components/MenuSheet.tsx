import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): unknown;
}

interface MenuSheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  actions: MenuAction[];
}

/** Runs the chosen action after the sheet has closed, because iOS cannot present over a dismissing sheet. */
export function MenuSheet({ actions, children, ...sheetProps }: MenuSheetProps) {
  const chosenActionRef = useRef<MenuAction | null>(null);

  function chooseAction(action: MenuAction) {
    chosenActionRef.current ??= action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runChosenAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            color={action.isDestructive ? 'error' : undefined}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => chooseAction(action)}
            style={styles.row}
          />
        ))}
      </ListGroup>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
});
