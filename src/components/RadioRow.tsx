import { StyleSheet } from 'react-native';

import { playHaptic } from '@/services/haptics';

import { ListRow, type ListRowProps } from './ListRow';
import { StateIcon } from './StateIcon';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'value' | 'icon' | 'isDisabled'> {
  isSelected: boolean;
  onSelect(): void;
}

/** A row of a `ListGroup` whose role is `radiogroup`. */
export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  function handlePress() {
    playHaptic('selection');
    onSelect();
  }

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<StateIcon state={isSelected ? 'selected' : 'todo'} />}
      onPress={handlePress}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
});
