import { adSchema, type Ad } from '@torenwacht/common/ads';
import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { getErrorMessage } from '../errorMessage';
import { describeIssue } from '../validation';
import { SAFETY_TIPS } from './safetyTips';

const MAX_AD_COUNT = 100;

const adListSchema = v.pipe(
  // Strict, so that a misspelled optional key is reported and not dropped.
  v.array(v.strictObject(adSchema.entries)),
  v.maxLength(MAX_AD_COUNT, `must have at most ${MAX_AD_COUNT} ads`),
  v.checkItems(
    (ad, index, ads) => ads.findIndex(({ id }) => id === ad.id) === index,
    ({ input }) => `must have a unique id, received "${input.id}" again`,
  ),
);

function parseAds(text: string): Ad[] {
  const result = v.safeParse(v.object({ ads: adListSchema }), {
    ads: JSON.parse(text),
  });
  if (!result.success) {
    throw new Error(describeIssue(result.issues[0], 'ads'));
  }
  return result.output.ads;
}

/** Reads the JSON array in `adsFile`; without a file, returns the safety tips. */
export async function loadAds(adsFile: string | undefined): Promise<Ad[]> {
  if (adsFile === undefined) {
    return SAFETY_TIPS;
  }
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return parseAds(decoder.decode(await readFile(adsFile)));
  } catch (error) {
    throw new Error(`Invalid ADS_FILE ${adsFile}: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
}
