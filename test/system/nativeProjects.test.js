import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { createTemporaryDirectory } from '../createTemporaryDirectory';
import { runPrebuild } from './runPrebuild';

const PREBUILD_TIMEOUT_MS = 180_000;
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
});

let projectDirectory;

const hasFile = (path) => existsSync(join(projectDirectory, path));
const readText = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readPlist = (path) => plist.parse(readText(path));
const readXml = (path) => xmlParser.parse(readText(path));

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'kinora-prebuild-'));
  runPrebuild(projectDirectory, { EXPO_PUBLIC_API_URL: 'https://api.kinora.test' });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it('fails when EXPO_PUBLIC_API_URL is not HTTPS', () => {
  expect(() =>
    runPrebuild(createTemporaryDirectory(), { EXPO_PUBLIC_API_URL: 'http://api.kinora.test' }),
  ).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

describe('the iOS project', () => {
  const readInfo = () => readPlist('ios/Kinora/Info.plist');
  const readXcodeProject = () => readText('ios/Kinora.xcodeproj/project.pbxproj');

  it('has a bundle id for the app and for each extension', () => {
    const ids = readXcodeProject().match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ")[^"]+/g);
    expect(new Set(ids)).toEqual(
      new Set(['app.kinora.player', 'app.kinora.player.share', 'app.kinora.player.widgets']),
    );
  });

  it('registers the schemes of links and of Google’s redirect', () => {
    expect(readInfo().CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['kinora', 'app.kinora.player']);
  });

  it('compiles the App Intents into the app’s own target', () => {
    const [appTarget] = readXcodeProject().match(/\/\* Kinora \*\/ = \{\s*isa = PBXNativeTarget;[^}]*/);
    expect(appTarget).toMatch(/fileSystemSynchronizedGroups = \(\s*\w+ \/\* app-intents \*\//);
  });

  it('opens videos and subtitles in place', () => {
    const { CFBundleDocumentTypes, UTImportedTypeDeclarations, LSSupportsOpeningDocumentsInPlace } =
      readInfo();
    const [{ LSItemContentTypes: openedTypes }] = CFBundleDocumentTypes;
    const openedExtensions = UTImportedTypeDeclarations.filter((type) =>
      openedTypes.includes(type.UTTypeIdentifier),
    ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
    expect(openedTypes).toContain('public.movie');
    expect(openedExtensions).toEqual(['mkv', 'webm', 'flv', 'srt', 'ass', 'ssa', 'vtt']);
    expect(LSSupportsOpeningDocumentsInPlace).toBe(true);
  });

  it('has a share extension that takes many files and opens the app', () => {
    const { MainTargetUrlScheme, NSExtension } = readPlist('ios/expo-sharing-extension/Info.plist');
    expect(MainTargetUrlScheme).toBe('kinora');
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsMovieWithMaxCount: 500,
      NSExtensionActivationSupportsFileWithMaxCount: 500,
    });
  });

  it('names the share extension Kinora', () => {
    expect(readPlist('ios/expo-sharing-extension/Info.plist').CFBundleDisplayName).toBe('Kinora');
  });

  it('runs in the background only for audio and processing', () => {
    expect(readInfo().UIBackgroundModes.toSorted()).toEqual(['audio', 'processing']);
  });

  it('declares the Bonjour service of Nearby', () => {
    expect(readInfo().NSBonjourServices).toContain('_kinora._tcp');
  });

  it('allows cleartext on the local network only', () => {
    expect(readInfo().NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  it('has purpose strings for the local network and for photos only', () => {
    const purposes = Object.entries(readInfo()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Kinora finds TVs/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Kinora imports/),
    });
  });

  it('has only the entitlements in use', () => {
    expect(readPlist('ios/Kinora/Kinora.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.networking.multicast': true,
      'com.apple.security.application-groups': ['group.app.kinora.player'],
    });
  });

  it('has a privacy manifest without tracking', () => {
    const manifest = readPlist('ios/Kinora/PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(manifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
    expect(
      manifest.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataTypeTracking),
    ).not.toContain(true);
  });
});

describe('the Android project', () => {
  const readManifest = () => readXml('android/app/src/main/AndroidManifest.xml').manifest[0];
  const readApplication = () => readManifest().application[0];
  const readShortcuts = () => readXml(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`).shortcuts[0];

  function listIntentData(action) {
    const filters = readApplication().activity[0]['intent-filter'];
    return filters
      .filter((filter) => filter.action[0].name === `android.intent.action.${action}`)
      .flatMap(({ data }) => data);
  }

  function listLibraryPermissions() {
    return Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(hasFile)
      .flatMap((path) => readXml(path).manifest[0]['uses-permission'] ?? []);
  }

  it('has only the permissions in use, with those of its packages merged in', () => {
    const permissions = [...readManifest()['uses-permission'], ...listLibraryPermissions()];
    const names = new Set(permissions.map(({ name }) => name));
    for (const { name, node } of permissions) if (node === 'remove') names.delete(name);
    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('registers the schemes of links and of Google’s redirect', () => {
    expect(listIntentData('VIEW')).toEqual(
      expect.arrayContaining([{ scheme: 'kinora' }, { scheme: 'app.kinora.player' }]),
    );
  });

  it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('takes videos and subtitles through %s', (action) => {
    const mimeTypes = listIntentData(action).map(({ mimeType }) => mimeType);
    expect(mimeTypes).toEqual(expect.arrayContaining(['video/*', 'application/x-subrip', 'text/vtt']));
  });

  it('opens the app with its own scheme after a share', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toMatch(/"share_into_scheme"[^>]*>kinora</);
  });

  it('attaches the shortcuts to the main activity', () => {
    expect(readApplication().activity[0]['meta-data']).toEqual([
      { name: 'android.app.shortcuts', resource: '@xml/shortcuts' },
    ]);
  });

  it('has a static shortcut for each action without parameters', () => {
    const intents = readShortcuts().shortcut.map(
      ({ intent: [{ data, targetClass }] }) => `${data} ${targetClass}`,
    );
    expect(intents).toEqual([
      'kinora://search app.kinora.player.MainActivity',
      'kinora://watchlist app.kinora.player.MainActivity',
      'kinora://resume app.kinora.player.MainActivity',
      'kinora://upload app.kinora.player.MainActivity',
    ]);
  });

  it('maps the Assistant’s capabilities to links', () => {
    expect(
      readShortcuts().capability.map(({ name, intent }) => [name, intent[0]['url-template'][0].value]),
    ).toEqual([
      ['actions.intent.GET_THING', 'kinora://search{?query}'],
      ['actions.intent.OPEN_APP_FEATURE', 'kinora://title{?name}'],
    ]);
  });

  it('allows cleartext, for servers and TVs on the local network', () => {
    expect(readApplication().usesCleartextTraffic).toBe('true');
  });

  it('turns cloud backup off', () => {
    expect(readApplication().allowBackup).toBe('false');
  });

  it('transfers no files to a new phone, which Android 12 does even with backup off', () => {
    const rulesName = readApplication().dataExtractionRules.replace('@', '');
    const [rules] = readXml(`node_modules/expo-secure-store/android/src/main/res/${rulesName}.xml`)[
      'data-extraction-rules'
    ];
    expect(rules['device-transfer'][0].include).toEqual([{ domain: 'sharedpref', path: '.' }]);
  });

  it('has a notification icon', () => {
    expect(hasFile(`${RESOURCE_DIRECTORY}/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
  });
});
