const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  assets: ['./assets/fonts'],
  dependencies: {
    // iOS refuses payment cards to ordinary apps.
    'react-native-nfc-manager': ANDROID_ONLY,
    // iOS decodes barcodes with AVFoundation and does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
