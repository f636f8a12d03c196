import { chromium, type Browser } from 'playwright-core';
import { requireProgram } from '../programs';

/** Each window would otherwise spend a second of processor time on a toolbar that nobody sees. */
const UNSEEN_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Chromium reads only its last --disable-features, so ours repeats what Playwright's holds. */
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? requireProgram('chromium'),
    args: [
      '--disable-gpu',
      `--disable-features=${[...UNSEEN_FEATURES, ...OFF_IN_PLAYWRIGHT].join()}`,
    ],
  });
}
