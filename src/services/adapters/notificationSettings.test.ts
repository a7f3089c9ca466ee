import { installFakePhone } from '../../../dev/phone/installFakePhone';

const IMPORTANCE_NONE = 0;
const IMPORTANCE_LOW = 2;

function setUpSettings(systemName) {
  const phone = installFakePhone(systemName);
  const settings = require('./notificationSettings').getNotificationSettings();
  return { ...phone, settings };
}

describe('Android', () => {
  it.each([
    ['an unchanged channel', 'blockedByDoNotDisturb', {}],
    [
      'the Do Not Disturb override',
      'bypassesDoNotDisturb',
      { bypassDnd: true },
    ],
    [
      'a blocked channel',
      'muted',
      { importance: IMPORTANCE_NONE, bypassDnd: true },
    ],
    ['a silenced channel', 'muted', { importance: IMPORTANCE_LOW }],
    ['the sound "None"', 'muted', { sound: undefined, soundURI: undefined }],
    [
      'a system sound',
      'blockedByDoNotDisturb',
      { sound: undefined, soundURI: 'content://media/1' },
    ],
  ])('reports %s as %s', async (_, expected, userChanges) => {
    const { settings, notifee } = setUpSettings('Android 13');
    await settings.openToneSettings('fire');

    Object.assign(notifee.channels.get('alarm_fire_v1'), userChanges);

    expect(await settings.getAlarmAudibility('fire')).toBe(expected);
  });

  it('does not apply the override of one tone to another', async () => {
    const { settings, notifee } = setUpSettings('Android 13');
    await settings.openToneSettings('fire');

    notifee.channels.get('alarm_fire_v1').bypassDnd = true;

    expect(await settings.getAlarmAudibility('pager')).toBe(
      'blockedByDoNotDisturb',
    );
  });

  it("opens the settings of the tone's channel", async () => {
    const { settings, notifee } = setUpSettings('Android 13');

    await settings.openToneSettings('pager');

    expect(notifee.openedSettings).toEqual(['alarm_pager_v1']);
  });

  it('does not report a version without channels as muted', async () => {
    const { settings } = setUpSettings('Android 7');

    expect(await settings.getAlarmAudibility('fire')).toBe(
      'blockedByDoNotDisturb',
    );
  });
});

it.each([
  [true, true, 'bypassesDoNotDisturb'],
  [true, false, 'blockedByDoNotDisturb'],
  [false, true, 'muted'],
])(
  'reports iOS with sound %s and time-sensitive %s as %s',
  async (hasSound, isTimeSensitive, expected) => {
    const { settings, notifee, platformModule } = setUpSettings('iOS');
    notifee.isIosSoundEnabled = hasSound;
    platformModule.hasTimeSensitiveAlerts = isTimeSensitive;

    expect(await settings.getAlarmAudibility('station')).toBe(expected);
  },
);

it.each(['iOS', 'Android 7'])(
  "opens the app's settings for a tone on %s",
  async systemName => {
    const { settings } = setUpSettings(systemName);

    await settings.openToneSettings('station');

    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  },
);
