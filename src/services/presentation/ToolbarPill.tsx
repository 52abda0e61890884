import { createContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** True for a control in the system's header, where it draws no background of its own. */
export const IsInToolbarContext = createContext(false);

export function ToolbarPill({ children }: PropsWithChildren) {
  return (
    <IsInToolbarContext value={true}>
      <View>{children}</View>
    </IsInToolbarContext>
  );
}
