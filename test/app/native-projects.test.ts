import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'simple-plist';
import xcode from 'xcode';
import { name as componentName } from '../../app.json';
import { PALETTES } from '../../src/theme/colors';

const ANDROID_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/rowbeam`;
const ASSET_CATALOG = 'ios/Rowbeam/Images.xcassets';

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true }).filter(file =>
    pattern.test(file),
  );
}

function parseAndroidXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(`${ANDROID_DIRECTORY}/${relativePath}`), true);
}

describe('Android project', () => {
  const { manifest } = parseAndroidXml('AndroidManifest.xml');

  it('adds only the INTERNET permission', () => {
    const permissions = manifest['uses-permission'].filter(
      permission => permission.node !== 'remove',
    );

    expect(permissions).toEqual([{ name: 'android.permission.INTERNET' }]);
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(manifest.application.usesCleartextTraffic).toBe(
      '${usesCleartextTraffic}',
    );
  });

  it('disables backup', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the keystore files and the key-value database from %s',
    section => {
      const rules = parseAndroidXml('res/xml/data_extraction_rules.xml');

      expect(rules['data-extraction-rules'][section].exclude).toEqual(
        expect.arrayContaining([
          { domain: 'file', path: '.' },
          { domain: 'sharedpref', path: '.' },
          { domain: 'database', path: '.' },
        ]),
      );
    },
  );

  it('signs only with the release configuration', () => {
    const script = readText('android/app/build.gradle');

    expect(script.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  it.each(listFiles(KOTLIN_DIRECTORY, /Package\.kt$/))('registers %s', file => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      `add(${path.basename(file, '.kt')}())`,
    );
  });

  it('starts the component that index.js registers', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('uses the colours of the %s palette', (scheme, directory) => {
    const { resources } = parseAndroidXml(`res/${directory}/colors.xml`);
    const colors = resources.color.map(color => [color.name, color['#text']]);

    expect(PALETTES[scheme]).toMatchObject(Object.fromEntries(colors));
  });
});

describe('iOS project', () => {
  const info = plist.readFileSync('ios/Rowbeam/Info.plist');
  const project = xcode
    .project('ios/Rowbeam.xcodeproj/project.pbxproj')
    .parseSync();
  const targetId = project.getFirstTarget().uuid;

  it.each(listFiles('ios/Rowbeam', /\.(swift|mm?)$/))(
    'has %s in the Sources phase',
    file => {
      const { files } = project.pbxSourcesBuildPhaseObj(targetId);

      expect(files.map(buildFile => buildFile.comment)).toContain(
        `${path.basename(file)} in Sources`,
      );
    },
  );

  it.each([
    ['Debug', 'dev/device/index.js'],
    ['Release', 'index.js'],
  ])('bundles %s from %s', (configuration, expectedEntry) => {
    expect(project.getBuildProperty('ENTRY_FILE', configuration)).toBe(
      expectedEntry,
    );
  });

  it.each(['Debug', 'Release'])(
    "has the pods' deployment target in %s",
    configuration => {
      const version = project.getBuildProperty(
        'IPHONEOS_DEPLOYMENT_TARGET',
        configuration,
      );

      expect(readText('ios/Podfile')).toContain(
        `deployment_target = '${version}'`,
      );
    },
  );

  it('has no App Transport Security exception', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });

  it.each(['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription'])(
    'has a text for %s',
    key => {
      expect(info[key]).toMatch(/^Rowbeam .+\.$/);
    },
  );

  it('meets the requirements of iPad multitasking', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
    expect(info).toHaveProperty('UILaunchScreen');
    expect(info).not.toHaveProperty('UIRequiresFullScreen');
  });

  it('declares a reason for each API category that React Native uses', () => {
    const listCategories = filePath =>
      plist
        .readFileSync(filePath)
        .NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType);

    expect(listCategories('ios/Rowbeam/PrivacyInfo.xcprivacy')).toEqual(
      expect.arrayContaining(
        listCategories(
          'node_modules/react-native/React/Resources/PrivacyInfo.xcprivacy',
        ),
      ),
    );
  });

  it.each([
    'AppIcon.appiconset',
    `${info.UILaunchScreen.UIImageName}.imageset`,
  ])('lists the image files of %s', imageSet => {
    const directory = `${ASSET_CATALOG}/${imageSet}`;
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));

    expect(images.map(image => image.filename).sort()).toEqual(
      listFiles(directory, /\.png$/).sort(),
    );
  });

  it('has an App Store icon without an alpha channel', () => {
    const colorTypeOffset = 25;
    const rgbColorType = 2;
    const png = readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/light.png`);

    expect(png[colorTypeOffset]).toBe(rgbColorType);
  });
});

describe('release configuration check', () => {
  function runCheck(apiBaseUrl) {
    const configPath = 'build/release-check-app.json';
    writeFileSync(configPath, JSON.stringify({ apiBaseUrl }));
    return spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/check-release-config.ts', configPath],
      { encoding: 'utf8' },
    );
  }

  it.each(['https://api.rowbeam.test', 'https://example.rowbeam.test:8443/v1'])(
    'accepts %s',
    apiBaseUrl => {
      expect(runCheck(apiBaseUrl).status).toBe(0);
    },
  );

  it.each([
    ['http://api.rowbeam.test', 'is not an HTTPS URL'],
    ['https://api.rowbeam.test ', 'is not an HTTPS URL'],
    [undefined, 'is not an HTTPS URL'],
    ['https://api.rowbeam.example', 'is a placeholder'],
    ['https://API.Example.com:8443/v1', 'is a placeholder'],
  ])('reports that %p %s', (apiBaseUrl, expectedMessage) => {
    expect(runCheck(apiBaseUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
