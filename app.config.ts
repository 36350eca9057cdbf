import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.constancia.delivery';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const BRAND_NAVY = '#0B1F3A';
const BRAND_GREEN = '#0A6E42';

// Motion and the photo library are never requested. App Store Connect requires their strings
// because expo-location and expo-image-picker link those APIs.
const IOS_PERMISSION_PROMPTS = {
  en: {
    NSCameraUsageDescription:
      'Constancia uses the camera to scan receipts and to take photos as proof of delivery.',
    NSLocationWhenInUseUsageDescription:
      'Constancia uses your location to record where each delivery or incident took place, and to sort orders by distance.',
    NSFaceIDUsageDescription:
      'Constancia uses Face ID to confirm high-value deliveries and sensitive actions.',
    NSMotionUsageDescription: 'Constancia does not read or record your motion activity.',
    NSPhotoLibraryUsageDescription:
      'Constancia takes proof photos with the camera, and does not read your photo library.',
  },
  es: {
    NSCameraUsageDescription:
      'Constancia usa la cámara para escanear recibos y tomar fotos como constancia de entrega.',
    NSLocationWhenInUseUsageDescription:
      'Constancia usa tu ubicación para registrar dónde ocurrió cada entrega o incidencia y para ordenar tus órdenes por distancia.',
    NSFaceIDUsageDescription:
      'Constancia usa Face ID para confirmar entregas de alto valor y acciones delicadas.',
    NSMotionUsageDescription: 'Constancia no lee ni registra tu actividad física.',
    NSPhotoLibraryUsageDescription:
      'Constancia toma las fotos de entrega con la cámara y no lee tu fototeca.',
  },
};

const config: ExpoConfig = {
  name: 'Constancia',
  slug: 'constancia',
  scheme: 'constancia',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_GREEN,
  icon: './assets/images/icon.png',
  locales: { en: { ios: IOS_PERMISSION_PROMPTS.en }, es: { ios: IOS_PERMISSION_PROMPTS.es } },
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsApiKey: Boolean(GOOGLE_MAPS_API_KEY) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_PROMPTS.en,
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold another phone's outbox and a token that it cannot decrypt.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_NAVY,
    },
    // Without it, expo-notifications sets an inexact alarm, and the lock warning can follow the lock.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one follows that of expo-notifications.
    './plugins/withoutPushEntitlement.ts',
    './plugins/withoutIosBackup.ts',
    './plugins/withoutRecentsScreenshot.ts',
    './plugins/withRingScannerSupport.ts',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    // iOS 27 stops an app at launch unless it adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(IOS_PERMISSION_PROMPTS) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_GREEN }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_NAVY },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
