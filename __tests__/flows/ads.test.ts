import { screen } from '@testing-library/react-native';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import {
  advanceToNextPoll,
  launchApp,
  relaunchApp,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import { tapPush } from '../support/pushes';
import {
  expectNoText,
  expectText,
  isFullScreenAdVisible,
  listAdPositions,
  listCardTops,
  listHeadlines,
} from '../support/screenQueries';
import { SMOKE_DETECTOR_AD, storeIncidents } from '../support/serverData';
import { seedStorage } from '../support/storage';
import {
  goBack,
  launchOnTab,
  pressLabel,
  pressText,
  runSearch,
  toggleCheckbox,
} from '../support/userActions';

beforeEach(() => {
  fakes.server.ads = [SMOKE_DETECTOR_AD];
});

async function launchBeforeThirdOpen(openedCount = 2) {
  await seedStorage('counters', { openedCount, openSinceInterstitial: 2 });
  storeIncidents(1);
  await launchApp();
}

describe('in the list', () => {
  it('shows only the native card at position 24', async () => {
    storeIncidents(24);

    await launchApp();

    expect(listAdPositions('native-ad')).toContain(24);
    expect(listAdPositions('banner-ad')).not.toContain(24);
  });

  it('counts the positions after filtering', async () => {
    storeIncidents(4);
    storeIncidents(2, { service: 'police' });
    await launchApp();

    await toggleCheckbox('Politie');

    expect(listAdPositions('banner-ad')).toEqual([3]);
  });

  it('labels every ad', async () => {
    storeIncidents(8);

    await launchApp();

    expect(screen.getAllByText('Advertentie')).toHaveLength(3);
  });

  it('shows no ad among search results', async () => {
    storeIncidents(4);
    await launchOnTab('Zoeken');

    await runSearch('melding');

    expect(listHeadlines()).toHaveLength(4);
    expectNoText('Advertentie');
  });

  it('requests the ads without an identifier', async () => {
    await launchApp();

    expect(fakes.server.listRequests('GET /ads')).toEqual([
      { route: 'GET /ads', params: {} },
    ]);
  });

  it("opens the advertiser's link from a tapped ad", async () => {
    storeIncidents(3);
    await launchApp();

    await pressText(SMOKE_DETECTOR_AD.title);
    await pressText('Meer informatie');

    expect(fakes.linkOpener.openUrl).toHaveBeenCalledWith(
      SMOKE_DETECTOR_AD.url,
    );
  });
});

describe('ads that fail to load', () => {
  beforeEach(() => {
    fakes.server.responseOverrides.set('GET /ads', { status: 500 });
  });

  it('leave no gap between the cards', async () => {
    storeIncidents(9);

    await launchApp();

    const tops = listCardTops();
    const distances = tops.slice(1).map((top, index) => top - tops[index]);
    expect(distances).toEqual(Array(8).fill(distances[0]));
  });

  it('appear after a later poll', async () => {
    storeIncidents(3);
    await launchApp();
    fakes.server.responseOverrides.clear();

    await advanceToNextPoll();

    expect(listAdPositions('banner-ad')).toEqual([3]);
  });

  it('give no late interstitial', async () => {
    await launchBeforeThirdOpen();
    await pressText('Melding 1');
    fakes.server.responseOverrides.clear();

    await advanceToNextPoll();

    expect(isFullScreenAdVisible()).toBe(false);
  });
});

describe('a reported ad', () => {
  async function reportBanner() {
    storeIncidents(3);
    await launchApp();
    await pressText(SMOKE_DETECTOR_AD.title);
    await pressLabel('Advertentie melden');
    await pressText('Misleidend');
  }

  it('is sent with only its id and the reason', async () => {
    await reportBanner();

    const [request] = fakes.server.listRequests('POST /ads/report');
    expect(request.body).toEqual({
      adId: SMOKE_DETECTOR_AD.id,
      reason: 'misleading',
    });
  });

  it('disappears with a confirmation', async () => {
    await reportBanner();

    expectText('Bedankt. Je ziet deze advertentie niet meer.');
    expectNoText(SMOKE_DETECTOR_AD.title);
  });

  it('stays hidden after a relaunch', async () => {
    await reportBanner();

    await relaunchApp();

    expectNoText(SMOKE_DETECTOR_AD.title);
  });

  it('is hidden also when the report fails', async () => {
    fakes.server.responseOverrides.set('POST /ads/report', { status: 500 });

    await reportBanner();

    expectText('De advertentie is verborgen, maar melden is mislukt');
    expectNoText(SMOKE_DETECTOR_AD.title);
  });
});

describe('after a tap on a push', () => {
  it('defers the interstitial until Detail closes', async () => {
    await launchBeforeThirdOpen();
    await tapPush(buildIncident());
    expect(isFullScreenAdVisible()).toBe(false);

    await goBack();

    expect(isFullScreenAdVisible()).toBe(true);
  });

  it('defers the interstitial through a second tap', async () => {
    await launchBeforeThirdOpen();
    await tapPush(buildIncident({ id: 'first' }));

    await tapPush(buildIncident({ id: 'second' }));

    expect(isFullScreenAdVisible()).toBe(false);
  });

  it('removes an interstitial that covers the alarm', async () => {
    await launchBeforeThirdOpen();
    await pressText('Melding 1');

    await tapPush(buildIncident());

    expect(isFullScreenAdVisible()).toBe(false);
  });

  it('defers the review prompt until Detail closes', async () => {
    fakes.server.ads = [];
    await launchBeforeThirdOpen(14);
    await tapPush(buildIncident());
    expect(fakes.reviewPrompt.requestReview).not.toHaveBeenCalled();

    await goBack();

    expect(fakes.reviewPrompt.requestReview).toHaveBeenCalledTimes(1);
  });
});
