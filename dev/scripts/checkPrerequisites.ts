import { findChromium } from './findChromium';
import { assertServerPrerequisites, exitWithMessage } from './prerequisites';

assertServerPrerequisites();
if (!findChromium()) exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
