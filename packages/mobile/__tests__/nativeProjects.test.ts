// The native projects repeat some values from the JavaScript source. These tests keep them equal.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../app.json';
import { APP_URL_PREFIX } from '../src/config/links';
import { darkColors, lightColors } from '../src/theme/colors';
import { fontFamily } from '../src/theme/tokens';

const PACKAGE_DIRECTORY = path.resolve(__dirname, '..');
const URL_SCHEME = APP_URL_PREFIX.replace('://', '');
const FONT_FILE_NAMES = Object.values(fontFamily).map(name => `${name}.ttf`);

function readTextFile(relativePath) {
  return readFileSync(path.join(PACKAGE_DIRECTORY, relativePath), 'utf8');
}

it('has a font file for each font family', () => {
  const fileNames = readdirSync(
    path.join(PACKAGE_DIRECTORY, 'src/assets/fonts')
  );

  expect(fileNames).toEqual(expect.arrayContaining(FONT_FILE_NAMES));
});

describe('the Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';

  it('loads the registered component', () => {
    expect(
      readTextFile(`${MAIN_DIRECTORY}/java/app/spokewatch/MainActivity.kt`)
    ).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it('declares the URL scheme', () => {
    expect(readTextFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).toContain(
      `android:scheme="${URL_SCHEME}"`
    );
  });

  it.each([
    ['background', 'values', lightColors],
    ['accent', 'values', lightColors],
    ['background', 'values-night', darkColors],
    ['accent', 'values-night', darkColors],
  ])("has the theme's %s colour in %s", (colorName, directoryName, colors) => {
    expect(
      readTextFile(`${MAIN_DIRECTORY}/res/${directoryName}/colors.xml`)
    ).toContain(`<color name="${colorName}">${colors[colorName]}</color>`);
  });
});

describe('the iOS project', () => {
  const infoPlist = readTextFile('ios/Spokewatch/Info.plist');

  function readColorSet(name) {
    const { colors } = JSON.parse(
      readTextFile(
        `ios/Spokewatch/Images.xcassets/${name}.colorset/Contents.json`
      )
    );
    return colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });
  }

  it('loads the registered component', () => {
    expect(readTextFile('ios/Spokewatch/SceneDelegate.swift')).toContain(
      `withModuleName: "${appName}"`
    );
  });

  it('declares the URL scheme', () => {
    expect(infoPlist).toContain(`<string>${URL_SCHEME}</string>`);
  });

  // App Store Connect also requires a key for an API that a library links and the app never calls.
  it.each([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
  ])('declares %s', key => {
    expect(infoPlist).toContain(`<key>${key}</key>`);
  });

  it('has the entitlement for time-sensitive notifications', () => {
    const [, entitlementsPath] = readTextFile(
      'ios/Spokewatch.xcodeproj/project.pbxproj'
    ).match(/CODE_SIGN_ENTITLEMENTS = (.+);/);

    expect(readTextFile(`ios/${entitlementsPath}`)).toContain(
      'com.apple.developer.usernotifications.time-sensitive'
    );
  });

  it.each(FONT_FILE_NAMES)('registers %s', fileName => {
    expect(infoPlist).toContain(`<string>${fileName}</string>`);
  });

  it.each(FONT_FILE_NAMES)('copies %s into the app', fileName => {
    expect(readTextFile('ios/Spokewatch.xcodeproj/project.pbxproj')).toContain(
      `/* ${fileName} in Resources */,`
    );
  });

  it.each([
    ['background', 'WindowBackground'],
    ['accent', 'AccentColor'],
  ])("has the theme's %s colours in %s", (colorName, colorSetName) => {
    expect(readColorSet(colorSetName)).toEqual([
      lightColors[colorName],
      darkColors[colorName],
    ]);
  });
});
