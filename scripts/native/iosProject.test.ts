import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { getToneFileName, TONES } from '@torenwacht/common/tones';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { PNG } from 'pngjs';
import { name as appName } from '../../app.json';
import { codegenConfig, version } from '../../package.json';
import { darkTheme } from '../../src/theme/colors';
import {
  listProjectFiles,
  readProjectText,
  resolveProjectPath,
} from '../projectFiles';

const APP_DIRECTORY = 'ios/Torenwacht';
const FONT_PATHS = listProjectFiles('src/assets/fonts', '.ttf');
const ICON_FONT_PATHS = listProjectFiles(
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  '.ttf',
);

const { objects } = parseXcodeProject(
  readProjectText('ios/Torenwacht.xcodeproj/project.pbxproj'),
);
const target = Object.values(objects).find(
  ({ isa }) => isa === 'PBXNativeTarget',
);
const buildPhases = target.buildPhases.map(id => objects[id]);
const infoPlist = readPlist('Torenwacht/Info.plist');

function readPlist(filePath) {
  return plist.parse(readProjectText('ios', filePath));
}

/** Resolves a file or group through its parent groups, from the repository root. */
function resolveObjectPath(objectId) {
  const parentId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId),
  );
  const parentPath = parentId ? resolveObjectPath(parentId) : 'ios';
  return path.join(parentPath, objects[objectId].path ?? '');
}

function listPhaseFiles(phaseType) {
  const { files } = buildPhases.find(({ isa }) => isa === phaseType);
  return files.map(id => resolveObjectPath(objects[id].fileRef));
}

function getBuildSettings(configurationName) {
  return objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(({ name }) => name === configurationName).buildSettings;
}

describe('build phases', () => {
  it('compile every source file', () => {
    const sourcePaths = ['.swift', '.mm'].flatMap(extension =>
      listProjectFiles(APP_DIRECTORY, extension),
    );

    expect(listPhaseFiles('PBXSourcesBuildPhase').sort()).toEqual(
      sourcePaths.sort(),
    );
  });

  it.each([
    ...TONES.map(tone => `src/assets/sounds/${getToneFileName(tone)}`),
    ...FONT_PATHS,
    `${APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
  ])('bundle %s', filePath => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toContain(filePath);
  });

  it('check the configuration', () => {
    expect(buildPhases.map(({ shellScript }) => shellScript)).toContain(
      '"$SRCROOT/scripts/check-configuration.sh"\n',
    );
  });
});

describe.each(['Debug', 'Release'])('%s configuration', configurationName => {
  const settings = getBuildSettings(configurationName);

  it("has the app's id", () => {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('nl.torenwacht.app');
  });

  it('has the version of package.json', () => {
    expect(settings.MARKETING_VERSION).toBe(version);
  });

  it('is entitled to time-sensitive pushes', () => {
    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('Info.plist', () => {
  it('registers the text fonts and the icon font', () => {
    const fileNames = [...FONT_PATHS, ...ICON_FONT_PATHS].map(filePath =>
      path.basename(filePath),
    );

    expect(infoPlist.UIAppFonts.toSorted()).toEqual(fileNames.toSorted());
  });

  it('has no exception for cleartext traffic', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('declares Dutch as the only language', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDevelopmentRegion: 'nl',
      CFBundleLocalizations: ['nl'],
    });
  });

  it('names the scene delegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });
});

it('starts the component that app.json names', () => {
  expect(readProjectText(APP_DIRECTORY, 'SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

it('implements the module class that package.json names', () => {
  const className = codegenConfig.ios.modulesProvider.TorenwachtPlatform;

  expect(readProjectText(APP_DIRECTORY, `${className}.mm`)).toContain(
    `@implementation ${className}\n`,
  );
});

it('declares no tracking', () => {
  expect(readPlist('Torenwacht/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(
    false,
  );
});

it("launches on the splash screen's colour", () => {
  const { colors } = JSON.parse(
    readProjectText(
      APP_DIRECTORY,
      'Images.xcassets/LaunchBackground.colorset/Contents.json',
    ),
  );
  const { red, green, blue } = colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
    darkTheme.colors.surface,
  );
});

it('has a 1024 px app icon without an alpha channel', () => {
  const iconPath = resolveProjectPath(
    APP_DIRECTORY,
    'Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const { width, height, alpha } = PNG.sync.read(readFileSync(iconPath));

  expect([width, height, alpha]).toEqual([1024, 1024, false]);
});
