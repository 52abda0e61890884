import type { HeaderProps } from '../types';

export interface ToolbarsProps extends Pick<HeaderProps, 'leading' | 'trailing' | 'button' | 'menu'> {
  /** Absent if the system's back button serves. */
  navigationButton?: { type: 'back' | 'close'; label: string; onPress(): unknown };
  pillMaxWidth: number;
  tintColor: string;
}
