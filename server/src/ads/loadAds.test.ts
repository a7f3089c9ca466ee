import { writeTemporaryFile } from '../../test/temporaryFile';
import { loadAds } from './loadAds';
import { SAFETY_TIPS } from './safetyTips';

const AD = { id: 'bakery', advertiser: 'Bakker', title: 'Koek', body: 'Vers' };

async function loadAdsText(text: string | Buffer) {
  return loadAds(await writeTemporaryFile(text));
}

it('accepts the safety tips under the rules for an ads file', async () => {
  expect(await loadAdsText(JSON.stringify(SAFETY_TIPS))).toEqual(SAFETY_TIPS);
});

it('reads a file with a byte order mark', async () => {
  const ads = await loadAdsText(`\uFEFF${JSON.stringify([AD])}`);

  expect(ads).toEqual([{ ...AD, icon: 'store', url: null }]);
});

it.each([
  [[{ ...AD, title: undefined }], 'ads.0.title is required'],
  [[{ ...AD, url: 'http://example.com' }], 'ads.0.url must be an https URL'],
  [[{ ...AD, link: 'https://example.com' }], 'ads.0.link'],
  [[AD, AD], 'ads.1 must have a unique id, received "bakery" again'],
  [AD, 'Expected Array'],
])('refuses %j with "%s"', async (content, expectedMessage) => {
  await expect(loadAdsText(JSON.stringify(content))).rejects.toThrow(
    expectedMessage,
  );
});

it('names the variable when the file is not JSON', async () => {
  await expect(loadAdsText('[{')).rejects.toThrow('Invalid ADS_FILE');
});
