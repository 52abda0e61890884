import type { Presentation } from '@/services/types';

import { confirmWithDialog } from './ConfirmationHost';
import { PreviewHeader } from './PreviewHeader';
import { PreviewMenu } from './PreviewMenu';
import { PreviewSheet } from './PreviewSheet';
import { PreviewTabs } from './PreviewTabs';

export { ConfirmationHost } from './ConfirmationHost';

/** `confirm` needs a mounted `ConfirmationHost`. */
export const previewPresentation: Presentation = {
  Tabs: PreviewTabs,
  Header: PreviewHeader,
  hasLargeTitles: false,
  Menu: PreviewMenu,
  Sheet: PreviewSheet,
  confirm: confirmWithDialog,
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};
