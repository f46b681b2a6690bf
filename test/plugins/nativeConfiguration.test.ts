import { DOMParser } from '@xmldom/xmldom';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '@/dev/scripts/runExpo';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dinpatra-prebuild-'));
const readGeneratedFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

function readPermissions(manifestPath: string) {
  const manifest = new DOMParser().parseFromString(readFileSync(manifestPath, 'utf8'), 'text/xml');
  return Array.from(manifest.getElementsByTagName('uses-permission'), (element) => ({
    name: element.getAttribute('android:name')!.replace('android.permission.', ''),
    maxSdkVersion: element.getAttribute('android:maxSdkVersion'),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));
}

const readAppPermissions = (sourceSet: string) =>
  readPermissions(path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'));

function readLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(readPermissions);
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'locales/native', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', projectDirectory, '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('keeps only the permissions that the app uses, of its own and its libraries', () => {
    const permissions = [...readAppPermissions('main'), ...readLibraryPermissions()];
    const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const keptNames = new Set(
      permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name)),
    );
    expect([...keptNames].sort()).toEqual([
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    ['SCHEDULE_EXACT_ALARM', '32'],
    ['WRITE_EXTERNAL_STORAGE', '28'],
  ])('limits %s to maxSdkVersion=%s', (name, maxSdkVersion) => {
    expect(readAppPermissions('main').filter((permission) => permission.name === name)).toEqual([
      { name, maxSdkVersion, isRemoved: false },
    ]);
  });

  it.each(['debug', 'debugOptimized'])('lets the %s build reach Metro', (sourceSet) => {
    expect(readAppPermissions(sourceSet)).toContainEqual(
      expect.objectContaining({ name: 'INTERNET', isRemoved: false }),
    );
  });

  it('opts out of cloud backup', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:allowBackup="false"',
    );
  });

  it('sets the notification icon', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:name="expo.modules.notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
    );
  });

  it('raises the AsyncStorage limit to 512 MB', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });
});

// Expo generates no iOS project on Windows.
if (process.platform !== 'win32') {
  describe('iOS', () => {
    const findUsageKeys = (text: string) => text.match(/NS\w+UsageDescription/g)?.sort();

    it('has no push entitlement', () => {
      expect(readGeneratedFile('ios/Dinpatra/Dinpatra.entitlements')).not.toContain('aps-environment');
    });

    it('includes the records in the device backup', () => {
      expect(readGeneratedFile('ios/Dinpatra/Info.plist')).toMatch(
        /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
      );
    });

    it('asks only for the camera and photos, and in development for the local network', () => {
      expect(findUsageKeys(readGeneratedFile('ios/Dinpatra/Info.plist'))).toEqual([
        'NSCameraUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    it.each(['en', 'hi'])('has each permission text in language=%s', (language) => {
      expect(
        findUsageKeys(readGeneratedFile(`ios/Dinpatra/Supporting/${language}.lproj/InfoPlist.strings`)),
      ).toEqual([
        'NSCameraUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });
  });
}
