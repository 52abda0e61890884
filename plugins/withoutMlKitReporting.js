const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, which scans QR codes on Android, sends usage metrics and has no setting against it. Its transport library
 * finds the upload backend through this service's metadata, and drops each event when there is none.
 */
module.exports = function withoutMlKitReporting(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return modConfig;
  });
};
