import { HeaderArea } from '@/components/HeaderArea';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { createStyles } from '@/hooks/createStyles';
import type { HeaderProps } from '@/services/types';

import { PreviewMenu } from './PreviewMenu';

/** Stands in for the native stack's header. */
export function PreviewHeader({ trailing, button, menu, floatsOver, largeTitle, ...headerProps }: HeaderProps) {
  const styles = useStyles();
  const variant = floatsOver === 'photo' ? 'overlay' : 'surface';

  return (
    <HeaderArea isFloating={!!floatsOver} style={floatsOver === 'content' && styles.opaque}>
      <ScreenHeader
        {...headerProps}
        variant={variant}
        trailing={
          <>
            {trailing}
            {button && (
              <IconButton
                variant={button.isProminent ? 'primary' : variant}
                icon={button.icon}
                label={button.label}
                isDisabled={button.isDisabled}
                onPress={button.onPress}
              />
            )}
            {menu && <PreviewMenu {...menu} variant={variant} />}
          </>
        }
      />
    </HeaderArea>
  );
}

const useStyles = createStyles(({ colors }) => ({
  opaque: { borderBottomWidth: 1, borderBottomColor: colors.separator, backgroundColor: colors.background },
}));
