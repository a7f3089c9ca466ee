import { pushDataSchema } from '@torenwacht/common/pushData';
import { getToneResourceName, TONES } from '@torenwacht/common/tones';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { name as appName } from '../../app.json';
import { getChannelId } from '../../src/services/adapters/push/channelId';
import { darkTheme } from '../../src/theme/colors';
import { listProjectFiles, readProjectText } from '../projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectText(MAIN_DIRECTORY, filePath));
}

function readKotlin(classPath) {
  return readProjectText(
    MAIN_DIRECTORY,
    'java/nl/torenwacht/app',
    `${classPath}.kt`,
  );
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Evaluates the string template of `propertyName` in PushMessage.kt. */
function evaluateKotlinTemplate(propertyName, tone) {
  const [template] = listCaptures(
    readKotlin('push/PushMessage'),
    new RegExp(`val ${propertyName} = "(.*)"`, 'g'),
  );
  return template.replace(/\$\{tone\}/, tone);
}

const { manifest } = readXml('AndroidManifest.xml');
const { application } = manifest;

it.each(listProjectFiles(MAIN_DIRECTORY, '.xml'))(
  '%s is well-formed',
  filePath => {
    expect(XMLValidator.validate(readProjectText(filePath))).toBe(true);
  },
);

describe('manifest', () => {
  it('requests only the permissions that an alarm needs', () => {
    const requestedNames = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));

    expect(requestedNames).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'SCHEDULE_EXACT_ALARM',
  ])('removes the library permission %s', permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  });

  it.each([
    ['firebase_messaging_auto_init_enabled', 'false'],
    ['firebase_data_collection_default_enabled', 'false'],
    ['firebase_messaging_installation_id_enabled', 'true'],
  ])('sets %s to %s', (name, value) => {
    expect(application['meta-data']).toContainEqual({ name, value });
  });

  it.each(['PushMessagingService', 'DisplayPushService'])(
    'declares %s as a private service',
    className => {
      expect(readKotlin(`push/${className}`)).toContain(`class ${className} `);
      expect(application.service).toContainEqual(
        expect.objectContaining({
          name: `.push.${className}`,
          exported: 'false',
        }),
      );
    },
  );

  it('leaves cleartext traffic to the build type', () => {
    expect(application.usesCleartextTraffic).toMatch(
      /^\$\{usesCleartextTraffic\}$/,
    );
  });

  it('allows no cloud backup', () => {
    expect(application.allowBackup).toBe('false');
  });

  it('excludes the databases from a transfer to another phone', () => {
    const rulesPath = `res/${application.dataExtractionRules.slice(1)}.xml`;
    const rules = readXml(rulesPath)['data-extraction-rules'];

    expect(rules['device-transfer'].exclude).toContainEqual({
      domain: 'database',
      path: '.',
    });
  });
});

describe('agreement with the TypeScript side', () => {
  it.each([...TONES, 'silent'])('uses the same channel for tone %s', tone => {
    expect(evaluateKotlinTemplate('channelId', tone)).toBe(getChannelId(tone));
  });

  it.each(TONES)('uses the same sound resource for tone %s', tone => {
    expect(evaluateKotlinTemplate('toneResourceName', tone)).toBe(
      getToneResourceName(tone),
    );
  });

  it('reads the required push keys', () => {
    const requiredKeys = Object.entries(pushDataSchema.entries)
      .filter(([, schema]) => schema.type !== 'optional')
      .map(([key]) => key);

    expect(
      listCaptures(readKotlin('push/PushMessage'), /data\["(\w+)"\]/g),
    ).toEqual(requiredKeys);
  });

  it('starts the headless task that index.js registers', () => {
    const [taskName] = listCaptures(
      readKotlin('push/DisplayPushService'),
      /TASK_NAME = "(\w+)"/g,
    );

    expect(readProjectText('index.js')).toContain(
      `registerHeadlessTask('${taskName}'`,
    );
  });

  it('starts the component that app.json names', () => {
    expect(readKotlin('MainActivity')).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  it('has the notification icon in five densities', () => {
    const [iconName] = listCaptures(
      readProjectText('src/services/adapters/push/displayPush.ts'),
      /ICON_RESOURCE_NAME = '(\w+)'/g,
    );

    expect(listProjectFiles(MAIN_DIRECTORY, `${iconName}.png`)).toHaveLength(5);
  });

  it.each([
    ['accent', darkTheme.colors.accent],
    ['launch_background', darkTheme.colors.surface],
  ])('gives colour %s the theme value %s', (name, expected) => {
    expect(readXml('res/values/colors.xml').resources.color).toContainEqual({
      name,
      '#text': expected,
    });
  });

  it.each([
    ['src/assets/fonts', 'assets/fonts'],
    ['src/assets/sounds', 'res/raw'],
  ])('bundles %s as %s', (sourceDirectory, targetDirectory) => {
    expect(readProjectText('android/app/build.gradle')).toContain(
      `from("../../${sourceDirectory}") { into("${targetDirectory}") }`,
    );
  });
});
