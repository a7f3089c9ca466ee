import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { ScrollView, StyleSheet } from 'react-native';
import { SERVICE_COLORS, shadows } from '../../src/theme/colors';
import {
  advanceTime,
  advanceToNextPoll,
  changeAppState,
  launchApp,
  relaunchApp,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import {
  expectNoText,
  expectText,
  getStatus,
  listHeadlines,
} from '../support/screenQueries';
import { buildHeadlines, storeIncidents } from '../support/serverData';
import {
  pressText,
  pullToRefresh,
  scrollLiveList,
  toggleCheckbox,
} from '../support/userActions';

describe('states', () => {
  it('shows skeleton cards until the first load arrives', async () => {
    storeIncidents(1);
    fakes.server.delayMs = 3 * SECOND_MS;
    await launchApp();
    expect(screen.getByLabelText('Meldingen laden')).toBeOnTheScreen();

    await advanceTime(3 * SECOND_MS);

    expect(screen.queryByLabelText('Meldingen laden')).not.toBeOnTheScreen();
  });

  it('shows the cache with a grey pulse until the first poll succeeds', async () => {
    storeIncidents(1);
    await launchApp();
    fakes.server.delayMs = 3 * SECOND_MS;

    await relaunchApp();

    expect(listHeadlines()).toEqual(['Melding 1']);
    expect(getStatus('Verbinding')).toBe('Verbinden');
  });

  it.each([
    [58, 'Live'],
    [60, 'Verbinden'],
  ])('shows the pulse after %i s away as "%s"', async (seconds, status) => {
    await launchApp();
    await changeAppState('background');
    await advanceTime(seconds * SECOND_MS);
    fakes.server.delayMs = SECOND_MS;

    await changeAppState('active');

    expect(getStatus('Verbinding')).toBe(status);
  });

  it('refreshes the empty state on a pull', async () => {
    await launchApp();
    expectText('Geen meldingen');
    storeIncidents(1);

    await pullToRefresh();

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('offers a retry when the first load fails', async () => {
    storeIncidents(1);
    fakes.server.isReachable = false;
    await launchApp();
    fakes.server.isReachable = true;

    await pressText('Opnieuw proberen');

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('says only once that there is no connection while the cache is empty', async () => {
    fakes.server.isReachable = false;

    await launchApp();

    expect(screen.getAllByText(/Geen verbinding/)).toHaveLength(1);
  });

  it('says that reception is down until it recovers', async () => {
    fakes.server.health.reception = 'down';
    await launchApp();
    expectText(/Storing in de P2000-ontvangst/);
    expectNoText(/Het is rustig/);

    fakes.server.health.reception = 'up';
    await advanceToNextPoll();

    expectNoText(/Storing in de P2000-ontvangst/);
  });
});

describe('a card', () => {
  async function renderCard(fields = {}) {
    storeIncidents(1, fields);
    await launchApp();
    return screen.getByTestId('incident-card');
  }

  it('shows service, Amsterdam time, headline, location and priority', async () => {
    const card = await renderCard({ dispatchedAt: '2027-01-07T13:39:00Z' });

    expect(card).toHaveTextContent(
      /Brandweer.*21 min · 14:39.*Melding 1.*Winsum · Tammingasingel.*Prio 2/,
    );
  });

  it('has the gradient of its service', async () => {
    const card = await renderCard({ service: 'police' });

    const [stripe] = within(card).getAllByTestId('gradient');
    expect(stripe).toHaveProp('colors', SERVICE_COLORS.police.gradient);
  });

  it('glows for priority 1', async () => {
    const card = await renderCard({ priority: 1 });

    expect(hasGlow(card)).toBe(true);
  });

  it.each([{ priority: 2 }, { priority: 1, messageType: 'cancellation' }])(
    'does not glow for %j',
    async fields => {
      expect(hasGlow(await renderCard(fields))).toBe(false);
    },
  );

  it('shows the badges for scale, GRIP and a helicopter', async () => {
    const card = await renderCard({
      escalationLevel: 'large',
      gripLevel: 1,
      capcodes: ['0120901'],
    });

    expect(card).toHaveTextContent(/grote brand.*GRIP 1.*Helikopter/);
  });

  it('says that the location is unknown', async () => {
    const card = await renderCard({ place: null, street: null });

    expect(card).toHaveTextContent(/Locatie onbekend/);
  });

  it('updates its age as time passes', async () => {
    const card = await renderCard();
    expect(card).toHaveTextContent(/nu · 15:00/);

    await advanceTime(MINUTE_MS);

    expect(card).toHaveTextContent(/1 min · 15:00/);
  });

  function hasGlow(card) {
    const isGlowing = ({ props }) =>
      StyleSheet.flatten(props.style)?.boxShadow === shadows.urgentGlow;
    return card.findAll(isGlowing).length > 0;
  }
});

it('groups the cards by Amsterdam day', async () => {
  storeIncidents(1, { dispatchedAt: '2027-01-04T12:00:00Z' });
  storeIncidents(1, { dispatchedAt: '2027-01-06T22:59:00Z' });
  storeIncidents(1, { dispatchedAt: '2027-01-06T23:00:00Z' });

  await launchApp();

  expect(screen.getByTestId('live-list')).toHaveTextContent(
    /vandaag.*Melding 3.*gisteren.*Melding 2.*maandag 4 januari.*Melding 1/,
  );
});

describe('while scrolled down', () => {
  beforeEach(async () => {
    storeIncidents(3);
    await launchApp();
    await scrollLiveList(100);
  });

  it('holds new incidents behind a pill', async () => {
    storeIncidents(2);

    await advanceToNextPoll();

    expectText('2 nieuwe meldingen');
    expect(listHeadlines()).toEqual(buildHeadlines(3));
  });

  it('scrolls to the top on a tap on the pill', async () => {
    storeIncidents(1);
    await advanceToNextPoll();

    await pressText('1 nieuwe melding');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 0, animated: true }),
    );
  });

  it('shows the new incidents back at the top', async () => {
    storeIncidents(2);
    await advanceToNextPoll();

    await scrollLiveList(0);

    expectNoText(/nieuwe melding/);
    expect(listHeadlines()).toEqual(buildHeadlines(5));
  });

  it('does not count incidents that the filter hides', async () => {
    await toggleCheckbox('Politie');
    await scrollLiveList(100);
    storeIncidents(1, { service: 'police' });
    storeIncidents(1);

    await advanceToNextPoll();

    expectText('1 nieuwe melding');
  });
});
