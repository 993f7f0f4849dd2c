import assert from 'node:assert/strict';
import { copyFileSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { assertSameMembers, listFiles, PROJECT_ROOT, readText, runPackageScript } from './support';

/** The permissions of a release build, with maxSdkVersion where it applies. docs/platforms.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION 30',
  'android.permission.BLUETOOTH 30',
  'android.permission.BLUETOOTH_ADMIN 30',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.VIBRATE',
];

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

interface AppleModules {
  modules: { pods: { podName: string }[]; modules: { class: string }[]; appDelegateSubscribers: string[] }[];
}

interface AndroidProject {
  name: string;
  sourceDir: string;
  modules: { classifier: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

interface InfoPlist {
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  UTImportedTypeDeclarations: {
    UTTypeIdentifier: string;
    UTTypeTagSpecification: Record<string, string[]>;
  }[];
  [key: string]: unknown;
}

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(runPackageScript('expo/bin/autolinking', [command, '--platform', platform, '--json']));
}

function listAndroidProjects(): AndroidProject[] {
  const { modules } = runAutolinking<{ modules: { projects?: AndroidProject[] }[] }>('resolve', 'android');
  return modules.flatMap(({ projects = [] }) => projects);
}

export function checkAutolinking(): void {
  const { modules } = runAutolinking<AppleModules>('resolve', 'apple');
  const pod = modules.find(({ pods }) => pods.some(({ podName }) => podName === 'SystemMidi'));
  const swiftClass = pod?.modules[0]?.class;
  assert(swiftClass, 'Autolinking finds no module class in the SystemMidi pod');
  const swiftSource = readText(`modules/system-midi/ios/${swiftClass}.swift`);
  assert(
    swiftSource.includes(`public final class ${swiftClass}: Module`),
    `${swiftClass} is not a public Module`,
  );
  assert(
    modules.some(({ appDelegateSubscribers }) => appDelegateSubscribers.includes('ShortcutLinksSubscriber')),
    'Autolinking does not find ShortcutLinksSubscriber',
  );

  const classifier = listAndroidProjects().find(({ name }) => name === 'system-midi')?.modules[0]?.classifier;
  assert(classifier, 'Autolinking finds no module class in the system-midi Gradle project');
  const segments = classifier.split('.');
  const kotlinSource = readText(`modules/system-midi/android/src/main/java/${segments.join('/')}.kt`);
  assert(
    kotlinSource.includes(`package ${segments.slice(0, -1).join('.')}`) &&
      kotlinSource.includes(`class ${segments.at(-1)} : Module()`),
    `${classifier} is not a Module`,
  );
}

function checkIosProject(iosDirectory: string): void {
  const infoPlist: InfoPlist = plist.parse(readText(join(iosDirectory, 'Sevenbit/Info.plist')));
  assert.match(String(infoPlist.NSBluetoothAlwaysUsageDescription), /Bluetooth.*MIDI/);
  assertSameMembers(
    'iOS permissions',
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    // expo-dev-client adds the second key, and a build phase that removes it from release builds.
    ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'],
  );
  assert(infoPlist.UIApplicationSceneManifest, 'The iOS 27 SDK requires UIApplicationSceneManifest');
  assert.match(readText(join(iosDirectory, 'Sevenbit/AppDelegate.swift')), /ExpoReactNativeFactoryProvider/);
  assert.equal(infoPlist.UIBackgroundModes, undefined, 'UIBackgroundModes must be absent');
  assert.equal(
    infoPlist.LSSupportsOpeningDocumentsInPlace,
    false,
    'LSSupportsOpeningDocumentsInPlace must be false',
  );
  assert(
    infoPlist.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('sevenbit')),
    'CFBundleURLTypes lacks the scheme sevenbit',
  );
  const sysexType = infoPlist.UTImportedTypeDeclarations.find((declaration) =>
    declaration.UTTypeTagSpecification['public.filename-extension'].includes('syx'),
  );
  assert(sysexType, 'UTImportedTypeDeclarations lacks the extension syx');
  assertSameMembers(
    'iOS document types',
    infoPlist.CFBundleDocumentTypes.flatMap((documentType) => documentType.LSItemContentTypes),
    [sysexType.UTTypeIdentifier, 'public.midi-audio'],
  );

  const xcodeProject = readText(join(iosDirectory, 'Sevenbit.xcodeproj/project.pbxproj'));
  for (const path of listFiles('plugins/appIntents', '.swift')) {
    const fileName = basename(path);
    assert(xcodeProject.includes(`${fileName} in Sources`), `The app target does not compile ${fileName}`);
    assert(
      readText(join(iosDirectory, 'Sevenbit', fileName)) === readText(path),
      `${fileName} was not copied`,
    );
  }
}

/** Approximates Gradle's manifest merger: the union of the manifests' permissions, without the removed ones. */
async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    manifestPaths.filter(existsSync).map(async (path) => (await XML.readXMLAsync({ path })).manifest),
  );
  const permissions = (manifests as Partial<Manifest>[])
    .flatMap((manifest) => manifest['uses-permission'] ?? [])
    .map(({ $: attributes }) => attributes as Record<string, string | undefined>);
  const removedNames = permissions
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  return permissions
    .filter((attributes) => !removedNames.includes(attributes['android:name']))
    .map((attributes) => `${attributes['android:name']} ${attributes['android:maxSdkVersion'] ?? ''}`.trim());
}

async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const manifestPath = join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.equal(application.service, undefined, 'The app must declare no background service');

  const intentData = (AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .flatMap(({ data = [] }) => data)
    .map(({ $: attributes }) => `${attributes['android:scheme']}:${attributes['android:mimeType'] ?? ''}`);
  assertSameMembers('Android intent filters', intentData, [
    'sevenbit:',
    'exp+sevenbit:',
    'content:application/octet-stream',
    'content:audio/midi',
    'content:audio/x-midi',
  ]);

  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
  const libraries = [
    ...listAndroidProjects(),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  const permissions = await listMergedPermissions([
    manifestPath,
    join(androidDirectory, 'app/src/release/AndroidManifest.xml'),
    ...libraries.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml')),
  ]);
  assertSameMembers('Android release permissions', permissions, EXPECTED_ANDROID_PERMISSIONS);
}

/** Runs prebuild in a temporary project, because it rewrites package.json and replaces ios/ and android/. */
export async function checkGeneratedProjects(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sevenbit-prebuild-'));
  try {
    for (const fileName of ['app.json', 'package.json']) {
      copyFileSync(join(PROJECT_ROOT, fileName), join(outputDirectory, fileName));
    }
    for (const directoryName of ['assets', 'node_modules', 'plugins']) {
      symlinkSync(join(PROJECT_ROOT, directoryName), join(outputDirectory, directoryName), 'junction');
    }
    runPackageScript('expo/bin/cli', ['prebuild', '--no-install'], outputDirectory);
    checkIosProject(join(outputDirectory, 'ios'));
    await checkAndroidProject(join(outputDirectory, 'android'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
