import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import {
  advanceTime,
  advanceToNextPoll,
  changeAppState,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { getStatus, listHeadlines } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { seedSettings } from '../support/storage';
import {
  launchOnTab,
  openTab,
  pressLabel,
  pressText,
} from '../support/userActions';

async function returnFromSystemSettings() {
  await changeAppState('background');
  await changeAppState('active');
}

it('shows that everything works', async () => {
  await launchOnTab('Instellingen');

  expect(getStatus('Toestemming')).toBe('Aan');
  expect(getStatus('Alarm bij Niet storen')).toBe('Voorrang');
  expect(getStatus('Laatst opgehaald')).toBe('vandaag 15:00');
  expect(getStatus('Pushregistratie')).toBe('Actief');
  expect(getStatus('P2000-ontvangst')).toBe('Actief');
});

describe('connection', () => {
  it('keeps the time of the last successful fetch in an outage', async () => {
    await launchOnTab('Instellingen');
    await advanceTime(MINUTE_MS);

    await setAirplaneMode(true);
    await advanceTime(MINUTE_MS);

    expect(getStatus('Laatst opgehaald')).toBe('vandaag 15:01');
  });

  it('says so when nothing was ever fetched', async () => {
    await setAirplaneMode(true);

    await launchOnTab('Instellingen');

    expect(getStatus('Laatst opgehaald')).toBe('nog niet');
  });

  it('shows that reception is down', async () => {
    fakes.server.health.reception = 'down';

    await launchOnTab('Instellingen');

    expect(getStatus('P2000-ontvangst')).toBe('Storing');
  });

  it.each(['GET /incidents', 'GET /health'])(
    'shows reception as unknown when %s fails',
    async route => {
      await launchOnTab('Instellingen');
      fakes.server.responseOverrides.set(route, { status: 503 });

      await advanceToNextPoll();

      expect(getStatus('P2000-ontvangst')).toBe('Onbekend');
    },
  );
});

describe('denied permission', () => {
  beforeEach(async () => {
    fakes.pushGateway.permission = 'denied';
    await launchOnTab('Instellingen');
  });

  it('reads "Uit"', () => {
    expect(getStatus('Toestemming')).toBe('Uit');
    expect(getStatus('Pushregistratie')).toBe('Niet actief');
  });

  it.each(['Open instellingen', 'Toestemming geven'])(
    'opens the system settings from "%s"',
    async label => {
      await pressText(label);

      expect(fakes.notificationSettings.openAppSettings).toHaveBeenCalled();
    },
  );

  it('leaves polling at work', async () => {
    storeIncidents(1);
    await openTab('Live');

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('registers once permission is granted in the system settings', async () => {
    fakes.pushGateway.permission = 'granted';

    await returnFromSystemSettings();

    expect(getStatus('Toestemming')).toBe('Aan');
    expect(getStatus('Pushregistratie')).toBe('Actief');
  });
});

describe('permission that was never asked', () => {
  beforeEach(() => {
    fakes.pushGateway.permission = 'undetermined';
  });

  it('is requested from the notice', async () => {
    await launchOnTab('Instellingen');

    await pressText('Meldingen toestaan');

    expect(getStatus('Pushregistratie')).toBe('Actief');
  });

  it('is requested when the master switch is turned on', async () => {
    await seedSettings({ notifyEnabled: false });
    await launchOnTab('Instellingen');

    await pressLabel('Pushmeldingen');

    expect(getStatus('Pushregistratie')).toBe('Actief');
  });
});

describe('Do Not Disturb', () => {
  it.each([
    ['blockedByDoNotDisturb', 'Voorrang instellen'],
    ['muted', 'Geluid aanzetten'],
  ])("leads to the tone's settings when it is %s", async (state, label) => {
    const { getAlarmAudibility, openToneSettings } = fakes.notificationSettings;
    getAlarmAudibility.mockResolvedValue(state);
    await seedSettings({ tone: 'pager' });
    await launchOnTab('Instellingen');

    await pressText(label);

    expect(openToneSettings).toHaveBeenCalledWith('pager');
  });

  it('is read again on return from the system settings', async () => {
    await launchOnTab('Instellingen');
    fakes.notificationSettings.getAlarmAudibility.mockResolvedValue('muted');

    await returnFromSystemSettings();

    expect(getStatus('Alarm bij Niet storen')).toBe('Stil');
  });

  it('is read again for another tone', async () => {
    await launchOnTab('Instellingen');
    fakes.notificationSettings.getAlarmAudibility.mockResolvedValue('muted');

    await pressText('Pieper');

    expect(getStatus('Alarm bij Niet storen')).toBe('Stil');
  });

  it('ignores a late answer for the previous tone', async () => {
    fakes.notificationSettings.getAlarmAudibility.mockImplementation(tone =>
      tone === 'pager'
        ? Promise.resolve('muted')
        : new Promise(resolve =>
            setTimeout(resolve, SECOND_MS, 'bypassesDoNotDisturb'),
          ),
    );
    await launchOnTab('Instellingen');

    await pressText('Pieper');
    await advanceTime(SECOND_MS);

    expect(getStatus('Alarm bij Niet storen')).toBe('Stil');
  });
});
