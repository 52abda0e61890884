import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { API_HOST, runExpo } from './runExpo';

// Prebuild rewrites package.json, so it runs on a copy, which also has no dev/.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'handseal-prebuild-'));
const readProjectFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const findAll = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, match]) => match).sort();

beforeAll(async () => {
  for (const name of ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins', 'src/lang']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['expo', 'prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('requests only the permissions that the app uses', () => {
    expect(
      findAll(
        readManifest(),
        /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"(?![^>]*tools:node="remove")/g,
      ),
    ).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  });

  it('removes the unused permissions that libraries add', () => {
    expect(
      findAll(readManifest(), /<uses-permission android:name="android\.permission\.(\w+)"[^>]*tools:node="remove"/g),
    ).toEqual(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE']);
  });

  it('allows no backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it("removes ML Kit's reporting backend", () => {
    expect(readManifest()).toContain('TransportBackendDiscovery" tools:node="remove"');
  });

  it("opens /verify links of the API's host", () => {
    expect(readManifest()).toContain(`android:scheme="https" android:host="${API_HOST}" android:path="/verify"`);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readProjectFile('ios/Handseal/Info.plist');
  const readPrivacyManifest = () => readProjectFile('ios/Handseal/PrivacyInfo.xcprivacy');

  it('explains only the permissions that the app uses or App Store Connect requires', () => {
    expect(findAll(readInfoPlist(), /<key>(\w+)UsageDescription</g)).toEqual([
      'NSCamera',
      // expo-dev-client adds this key, and a build phase that removes it from a release.
      'NSLocalNetwork',
      'NSLocationWhenInUse',
      'NSMotion',
      'NSPhotoLibraryAdd',
    ]);
  });

  it.each([
    ['fr', 'Handseal utilise'],
    ['de', 'Handseal nutzt'],
  ])('explains the camera permission in %s', (language, expectedText) => {
    expect(readProjectFile(`ios/Handseal/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      `NSCameraUsageDescription = "${expectedText}`,
    );
  });

  it('uses the scene life cycle, without which an Xcode 27 build does not launch', () => {
    expect(readInfoPlist()).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  });

  it('permits the background task', () => {
    expect(readInfoPlist()).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/);
  });

  it('excludes the documents from backups at launch', () => {
    expect(readProjectFile('ios/Handseal/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true[^}]*return super\.application\(application, didFinishLaunchingWithOptions/,
    );
  });

  it.each(['applinks', 'webcredentials'])("associates the API's host for %s", (service) => {
    expect(readProjectFile('ios/Handseal/Handseal.entitlements')).toContain(`${service}:${API_HOST}`);
  });

  it('declares no tracking', () => {
    expect(new Set(findAll(readPrivacyManifest(), /Tracking<\/key>\s*<(\w+)\/>/g))).toEqual(new Set(['false']));
  });

  it('declares a reason for each required-reason API', () => {
    expect(findAll(readPrivacyManifest(), /<string>(\w{4}\.\d)</g)).toEqual(['35F9.1', 'C617.1', 'CA92.1', 'E174.1']);
  });
});

describe.each(['apple', 'android'])('autolinking for %s', (platform) => {
  let output: string;

  beforeAll(async () => {
    const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    output = await runExpo(projectDirectory, command);
  });

  it.each(['StoreBillingModule', 'ReactNativePasskeysModule'])('finds %s', (moduleName) => {
    expect(output).toContain(moduleName);
  });
});
