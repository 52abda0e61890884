// Gives a phone the `localStorage` that the stand-ins use. It does nothing in a browser.
import 'expo-sqlite/localStorage/install';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import { ColorSchemeProvider } from '@/contexts/ThemeContext';
import { i18n } from '@/lang';
import type { Services } from '@/services/types';
import { registerBackgroundSync } from '@/sync/backgroundSync';

import { ConfirmationHost } from './presentation';
import { createPhoneServices } from './services/phoneServices';
import { applyFontScale } from './services/preview/fontScale';
import { createPreviewServices } from './services/previewServices';
import { getSwitch } from './services/switches';

function startPreview(services: Services): void {
  const fontScale = getSwitch('fontScale');
  if (fontScale) applyFontScale(fontScale);
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  registerBackgroundSync(services);
  registerRootComponent(() => (
    <>
      <App services={services} />
      <ColorSchemeProvider>
        <ConfirmationHost />
      </ColorSchemeProvider>
    </>
  ));
}

function startOnPhone(services: Services): void {
  registerBackgroundSync(services);
  registerRootComponent(() => <App services={services} />);
}

if (Platform.OS === 'web') void createPreviewServices().then(startPreview);
else startOnPhone(createPhoneServices());
