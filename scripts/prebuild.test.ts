import plist from '@expo/plist';
import { LANGUAGES } from '@gout/domain';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './expoCli';

const APP_ID = 'app.goutfoodtracker';
const IOS_DIRECTORY = 'ios/GoutFoodTracker';
const ANDROID_DIRECTORY = 'android/app/src/main';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'gout-prebuild-'));
let androidManifest;
let infoPlist;

function readOutput(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function runAutolinking(command, platform) {
  const cliArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(
    execFileSync(process.execPath, cliArguments, { cwd: 'apps/mobile', encoding: 'utf8' }),
  );
}

/** Gradle merges these into the app's manifest. */
function listExpoModulePermissions() {
  return runAutolinking('resolve', 'android')
    .modules.flatMap(({ projects }) => projects ?? [])
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(
      (manifestPath) =>
        readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission android:name=")[^"]+/g) ??
        [],
    );
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'config']) {
    cpSync(path.join('apps/mobile', name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  const manifestPath = path.join(projectDirectory, ANDROID_DIRECTORY, 'AndroidManifest.xml');
  androidManifest = (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  infoPlist = plist.parse(readOutput(`${IOS_DIRECTORY}/Info.plist`));
}, 120_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each(['ios', 'android'])('autolinks only dependencies of the app on %s', (platform) => {
  const appPackages = Object.keys(JSON.parse(readOutput('package.json')).dependencies);
  const linkedPackages = Object.keys(runAutolinking('react-native-config', platform).dependencies);
  expect(linkedPackages).not.toEqual([]);
  expect(linkedPackages.filter((name) => !appPackages.includes(name))).toEqual([]);
});

describe('Android', () => {
  it('has the application id', () => {
    expect(readOutput('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
  });

  it('declares only the permissions that the app uses', () => {
    const permissions = new Set(listExpoModulePermissions());
    for (const { $ } of androidManifest['uses-permission']) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
      else permissions.add($['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.android.vending.BILLING',
    ]);
  });

  it.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'backs up only the SQLite directory through %s',
    (attribute) => {
      const resourcePath = androidManifest.application[0].$[attribute].replace('@', '');
      const includes = readOutput(`${ANDROID_DIRECTORY}/res/${resourcePath}.xml`).match(
        /<include .*>/g,
      );
      expect(new Set(includes)).toEqual(new Set(['<include domain="file" path="SQLite/" />']));
    },
  );
});

describe('iOS', () => {
  it('has the bundle identifier', () => {
    expect(readOutput(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`,
    );
  });

  it('describes only the permissions that the app uses', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    // expo-dev-client removes the local network key from release builds.
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'has a different %s in each language',
    (key) => {
      const texts = LANGUAGES.map(
        (language) =>
          readOutput(`${IOS_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`).match(
            `${key}"? = "(.+)"`,
          )[1],
      );
      expect(new Set(texts).size).toBe(LANGUAGES.length);
    },
  );

  it('adopts the scene life cycle', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});
