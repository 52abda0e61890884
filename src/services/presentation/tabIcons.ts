import type { TabDefinition } from '../types';

export const TAB_ICONS = {
  files: {
    symbol: { default: 'rectangle.stack', selected: 'rectangle.stack.fill' },
    ionicon: { default: 'albums-outline', selected: 'albums' },
  },
  verify: {
    symbol: { default: 'qrcode.viewfinder', selected: 'qrcode.viewfinder' },
    ionicon: { default: 'qr-code-outline', selected: 'qr-code' },
  },
  settings: {
    symbol: { default: 'gearshape', selected: 'gearshape.fill' },
    ionicon: { default: 'settings-outline', selected: 'settings' },
  },
} as const satisfies Record<TabDefinition['icon'], unknown>;
