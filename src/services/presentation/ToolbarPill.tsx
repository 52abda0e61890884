import { createContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** True for a control in the system's header, where it has one line of text and no background of its own. */
export const IsInToolbarContext = createContext(false);

export function ToolbarPill({ maxWidth, children }: PropsWithChildren<{ maxWidth: number }>) {
  return (
    <IsInToolbarContext value={true}>
      <View style={{ maxWidth }}>{children}</View>
    </IsInToolbarContext>
  );
}
