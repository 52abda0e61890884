import { Button, Host, Image, Menu, Section } from '@expo/ui/swift-ui';
import { accessibilityLabel, contentShape, disabled, frame, shapes } from '@expo/ui/swift-ui/modifiers';

import { sizes } from '@/theme';

import type { MenuProps } from '../types';
import { getMenuActionTitle } from './getMenuActionTitle';
import { SF_SYMBOLS } from './symbols';
import { useSystemTheme } from './useSystemTheme';

const TOUCH_AREA = [frame({ width: sizes.touchTarget, height: sizes.touchTarget }), contentShape(shapes.rectangle())];

/** A SwiftUI menu. `MenuView` is not used, because it cannot give SwiftUI's button a name for VoiceOver. */
export function DeviceMenu({ label, title, actions }: MenuProps) {
  const { colors } = useSystemTheme();

  return (
    <Host matchContents ignoreSafeArea="all">
      <Menu
        label={<Image systemName="ellipsis" size={18} color={colors.textSecondary} modifiers={TOUCH_AREA} />}
        modifiers={[accessibilityLabel(label)]}
      >
        <Section title={title}>
          {actions.map((action) => (
            <Button
              key={action.label}
              label={getMenuActionTitle(action)}
              systemImage={SF_SYMBOLS[action.icon]}
              role={action.isDestructive ? 'destructive' : undefined}
              modifiers={[disabled(!!action.isDisabled)]}
              onPress={() => action.onPress()}
            />
          ))}
        </Section>
      </Menu>
    </Host>
  );
}
