import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import type { ControlVariant } from '@/components/ControlBackground';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { MenuAction, MenuProps } from '@/services/types';
import { sizes } from '@/theme';

/** Stands in for the system menu with a sheet. The chosen action runs once the sheet has closed. */
export function PreviewMenu({ label, title, actions, variant = 'plain' }: MenuProps & { variant?: ControlVariant }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenActionRef = useRef<MenuAction | null>(null);

  function chooseAction(action: MenuAction) {
    chosenActionRef.current ??= action;
    setIsOpen(false);
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <>
      <IconButton variant={variant} icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      <BottomSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} onClosed={runChosenAction}>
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
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
});
