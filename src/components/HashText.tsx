import type { ColorToken } from '@/theme';

import { AppText } from './AppText';

/** Shows the whole of `hash` in groups of eight characters. */
export function HashText({ hash, color }: { hash: string; color?: ColorToken }) {
  return (
    <AppText variant="monospace" color={color}>
      {hash.match(/.{1,8}/g)?.join(' ')}
    </AppText>
  );
}
