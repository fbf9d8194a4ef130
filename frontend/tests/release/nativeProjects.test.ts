import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fontFamilies } from '../../src/theme/typography';

const FRONTEND_DIRECTORY = join(__dirname, '../..');
// A copy, so that the developer's own android and ios directories stay untouched.
const PROJECT_DIRECTORY = join(FRONTEND_DIRECTORY, '.expo/prebuild/frontend');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'privacy-manifest.json', 'assets', 'plugins'];

function readProjectFile(relativePath) {
  return readFileSync(join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS)
    cpSync(join(FRONTEND_DIRECTORY, name), join(PROJECT_DIRECTORY, name), { recursive: true });
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(PROJECT_DIRECTORY, { recursive: true, force: true }));

describe('the Android project', () => {
  let manifest;

  beforeAll(async () => {
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
    );
  });

  function getPermissionNames(mergeRule) {
    return manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
  }

  it('declares only the permissions in use', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      // expo-image-picker requires it to record on Android 9 and earlier.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(getPermissionNames('remove')).toEqual([
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CALENDAR',
    ]);
  });

  it('disables backup', () => {
    expect(AndroidConfig.Manifest.getMainApplication(manifest).$['android:allowBackup']).toBe('false');
  });

  it('does not enable cleartext traffic', () => {
    expect(AndroidConfig.Manifest.getMainApplication(manifest).$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('opens only rolelight links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['rolelight']);
  });

  it('has the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain("applicationId 'app.rolelight.candidate'");
  });

  it('has a notification icon', () => {
    expect(AndroidConfig.Manifest.getMainApplication(manifest)['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('raises the AsyncStorage limit', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
  });

  it.each(Object.values(fontFamilies))('registers the font family %s', (fontFamily) => {
    expect(readProjectFile('android/app/src/main/java/app/rolelight/candidate/MainApplication.kt')).toContain(
      `addCustomFont(this, "${fontFamily}"`,
    );
  });
});

describe('the iOS project', () => {
  let infoPlist;
  let privacyManifest;

  beforeAll(() => {
    infoPlist = plist.parse(readProjectFile('ios/Rolelight/Info.plist'));
    privacyManifest = plist.parse(readProjectFile('ios/Rolelight/PrivacyInfo.xcprivacy'));
  });

  it('gives a specific reason for each permission in use, and has no others', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCalendarsUsageDescription: expect.stringContaining('interviews'),
      NSCalendarsWriteOnlyAccessUsageDescription: expect.stringContaining('interviews'),
      NSCameraUsageDescription: expect.stringContaining('video interviews'),
      NSLocalNetworkUsageDescription: expect.stringContaining('video interviews'),
      NSMicrophoneUsageDescription: expect.stringContaining('interviewers can hear you'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('intro video'),
    });
  });

  it('declares only the background modes of the call and the alert task', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'fetch', 'processing']);
  });

  it('does not allow arbitrary loads', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('opens only its own links', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)).toEqual([
      'rolelight',
      'app.rolelight.candidate',
    ]);
  });

  it('searches for no development server', () => {
    expect(infoPlist.NSBonjourServices).toBeUndefined();
  });

  it('has the bundle identifier', () => {
    expect(readProjectFile('ios/Rolelight.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rolelight\.candidate"?;/,
    );
  });

  it('embeds only the fonts in use', () => {
    expect(infoPlist.UIAppFonts).toEqual([
      'Inter_400Regular.ttf',
      'Inter_500Medium.ttf',
      'Inter_600SemiBold.ttf',
      'Inter_700Bold.ttf',
      'Inter_800ExtraBold.ttf',
      'Ionicons.ttf',
    ]);
  });

  it.each(['UserDefaults', 'FileTimestamp', 'DiskSpace', 'SystemBootTime'])(
    'declares a reason for the %s API',
    (category) => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType)).toContain(
        `NSPrivacyAccessedAPICategory${category}`,
      );
    },
  );

  it.each(['OtherFinancialInfo', 'EmailAddress', 'PhoneNumber', 'PhotosorVideos', 'CrashData'])(
    'declares that it collects %s',
    (dataType) => {
      expect(privacyManifest.NSPrivacyCollectedDataTypes.map((entry) => entry.NSPrivacyCollectedDataType)).toContain(
        `NSPrivacyCollectedDataType${dataType}`,
      );
    },
  );
});
