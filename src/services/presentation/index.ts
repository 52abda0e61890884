import { Appearance } from 'react-native';

import type { Presentation } from '../types';
import { confirmWithAlert } from './confirmWithAlert';
import { DeviceSheet } from './DeviceSheet';
import { DeviceTabs } from './DeviceTabs';

export const devicePresentation: Presentation = {
  Tabs: DeviceTabs,
  Sheet: DeviceSheet,
  confirm: confirmWithAlert,
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
