import { Appearance } from 'react-native';

import type { Presentation } from '../types';
import { confirmWithAlert } from './confirmWithAlert';
import { DeviceHeader, HAS_LARGE_TITLES } from './DeviceHeader';
import { DeviceMenu } from './DeviceMenu';
import { DeviceSheet } from './DeviceSheet';
import { DeviceTabs } from './DeviceTabs';

export const devicePresentation: Presentation = {
  Tabs: DeviceTabs,
  Header: DeviceHeader,
  hasLargeTitles: HAS_LARGE_TITLES,
  Menu: DeviceMenu,
  Sheet: DeviceSheet,
  confirm: confirmWithAlert,
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
