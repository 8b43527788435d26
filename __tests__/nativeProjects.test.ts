import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import { FONTS } from '../src/design-system/tokens/typography';

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Tilim/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Tilim.xcodeproj/project.pbxproj';
const PERMISSION_PATTERN = /android\.permission\.\w+/g;
const USAGE_KEY_PATTERN = /NS\w+UsageDescription/g;
const FONT_FILES = Object.values(FONTS)
  .map(fontName => `${fontName}.ttf`)
  .sort();

/** Returns the distinct matches of `pattern` in the file at `path`, sorted. */
function listMatches(path: string, pattern: RegExp): string[] {
  return [...new Set(readFileSync(path, 'utf8').match(pattern))].sort();
}

describe('the Android project', () => {
  it('declares or removes each permission that a library adds', () => {
    const libraryPermissions = Object.keys(dependencies)
      .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(manifestPath => listMatches(manifestPath, PERMISSION_PATTERN));

    expect(libraryPermissions).toContain('android.permission.NFC');
    expect(listMatches(ANDROID_MANIFEST_PATH, PERMISSION_PATTERN)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it('has a file for each font', () => {
    expect(readdirSync('android/app/src/main/assets/fonts').sort()).toEqual(FONT_FILES);
  });
});

describe('the iOS project', () => {
  it('copies each font into the app', () => {
    expect(listMatches(XCODE_PROJECT_PATH, /[\w-]+\.ttf(?= in Resources)/g)).toEqual(FONT_FILES);
  });

  it('registers each font', () => {
    expect(listMatches(INFO_PLIST_PATH, /[\w-]+\.ttf/g)).toEqual(FONT_FILES);
  });

  it('compiles each Swift file', () => {
    const swiftFiles = readdirSync('ios/Tilim').filter(fileName => fileName.endsWith('.swift'));

    expect(listMatches(XCODE_PROJECT_PATH, /\w+\.swift(?= in Sources)/g)).toEqual(
      swiftFiles.sort(),
    );
  });

  it.each(['en', 'pt-BR'])('has each usage text in %s', language => {
    const stringsPath = `ios/Tilim/${language}.lproj/InfoPlist.strings`;

    expect(listMatches(stringsPath, USAGE_KEY_PATTERN)).toEqual(
      listMatches(INFO_PLIST_PATH, USAGE_KEY_PATTERN),
    );
  });
});
