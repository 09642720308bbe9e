const { AndroidConfig, withAndroidManifest, withPodfileProperties } = require('expo/config-plugins');

/** A Bluetooth scanner that connects or sleeps changes these. Android restarts an activity that omits one. */
const KEYBOARD_CONFIG_CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

function withKeyboardConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = [...attributes['android:configChanges'].split('|'), ...KEYBOARD_CONFIG_CHANGES];
    attributes['android:configChanges'] = Array.from(new Set(configChanges)).join('|');
    return manifestConfig;
  });
}

/**
 * On iOS this property only unlinks expo-camera's ZXing reader, which reports Code 39 without a position.
 * AVFoundation then reads it. The plugin option `barcodeScannerEnabled` would also remove Android's only reader.
 */
function withoutZxingReader(config) {
  return withPodfileProperties(config, (podfileConfig) => {
    podfileConfig.modResults['expo.camera.barcode-scanner-enabled'] = 'false';
    return podfileConfig;
  });
}

/** List it before expo-camera: earlier plugins run later, and expo-camera's deletes the Podfile property. */
module.exports = function withScannerSettings(config) {
  return withoutZxingReader(withKeyboardConfigChanges(config));
};
