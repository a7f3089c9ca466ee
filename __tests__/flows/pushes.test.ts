import { screen } from '@testing-library/react-native';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import {
  advanceToNextPoll,
  changeAppState,
  launchApp,
  relaunchApp,
  setAirplaneMode,
  startApp,
} from '../support/appLifecycle';
import { listHaptics } from '../support/fakes';
import { receivePush, tapPush } from '../support/pushes';
import {
  expectActiveTab,
  expectText,
  listHeadlines,
} from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import {
  goBack,
  launchOnTab,
  openTab,
  pressText,
} from '../support/userActions';

function expectDetail(headline: string) {
  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
}

describe('a push that arrives', () => {
  beforeEach(launchApp);

  it('updates the list at once', async () => {
    const [incident] = storeIncidents(1);

    await receivePush(incident);

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('gives one card and one haptic when the poll repeats it', async () => {
    const [incident] = storeIncidents(1);

    await receivePush(incident);
    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(['Melding 1']);
    expect(listHaptics()).toEqual(['heavy']);
  });

  it('is replaced by the complete record of the poll', async () => {
    const [incident] = storeIncidents(1);
    await receivePush({ ...incident, readableText: 'Meld…' });

    await advanceToNextPoll();

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('does not replace the record of an earlier poll', async () => {
    const [incident] = storeIncidents(1);
    await advanceToNextPoll();

    await receivePush({ ...incident, readableText: 'Meld…' });

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('sets the badge while another tab is open', async () => {
    await openTab('Zoeken');

    await receivePush(buildIncident());

    expectText('Nieuw');
  });

  it('gives no haptic in the background', async () => {
    await changeAppState('background');

    await receivePush(buildIncident());

    expect(listHaptics()).toEqual([]);
  });

  it('adds no card for a test alarm', async () => {
    await receivePush();

    expectText('Geen meldingen');
  });
});

describe('a tap on a push', () => {
  it('opens Detail from the foreground', async () => {
    await launchApp();

    await tapPush(buildIncident());

    expectDetail('Buitenbrand');
  });

  it('opens Detail from the background', async () => {
    await launchApp();
    await changeAppState('background');

    await tapPush(buildIncident());
    await changeAppState('active');

    expectDetail('Buitenbrand');
  });

  it('opens Detail on a cold start without waiting for the splash', async () => {
    await tapPush(buildIncident());

    await startApp();

    expectDetail('Buitenbrand');
  });

  it('opens Detail on an offline cold start', async () => {
    await setAirplaneMode(true);
    await tapPush(buildIncident());

    await launchApp();

    expectDetail('Buitenbrand');
  });

  it('goes back to Live after a cold start', async () => {
    await tapPush(buildIncident());
    await launchApp();

    await goBack();

    expectActiveTab('Live');
    expect(listHeadlines()).toEqual(['Buitenbrand']);
  });

  it('goes back to Live when another tab was open', async () => {
    await launchOnTab('Favorieten');
    await tapPush(buildIncident());

    await goBack();

    expectActiveTab('Live');
  });

  it('replaces a Detail that is open', async () => {
    storeIncidents(1);
    await launchApp();
    await pressText('Melding 1');

    await tapPush(buildIncident());
    expectDetail('Buitenbrand');
    await goBack();

    expectActiveTab('Live');
  });

  it('closes a sheet that would cover Detail', async () => {
    await launchOnTab('Favorieten');
    await pressText('Plaats toevoegen');

    await tapPush(buildIncident());

    expect(
      screen.queryByText('Favoriet toevoegen', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('is not repeated on the next launch', async () => {
    await tapPush(buildIncident());
    await launchApp();

    await relaunchApp();

    expectActiveTab('Live');
  });

  it('leaves the screen as it is for a test alarm', async () => {
    await launchOnTab('Favorieten');

    await tapPush();

    expectActiveTab('Favorieten');
  });
});
