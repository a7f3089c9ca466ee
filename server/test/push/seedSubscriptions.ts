import { createAlertFilter } from '@torenwacht/common/eligibility';
import { PLACES } from '@torenwacht/common/places';
import {
  alertOptionsSchema,
  type PushPlatform,
} from '@torenwacht/common/subscription';
import { TONES } from '@torenwacht/common/tones';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../../src/database/database';

export const GRONINGEN_FIRE =
  'P 1 BNN-01 BR woning Herestraat Groningen 011831';

/** Half follow all places; the others follow Groningen and one to five more. */
const ALERT_FILTERS = PLACES.map((_, index) => {
  const favorites = PLACES.slice(index, index + 1 + (index % 5));
  const placeNames = [...favorites.map(place => place.name), 'Groningen'];
  return createAlertFilter({
    ...v.parse(alertOptionsSchema, {}),
    services: ['fire', 'ambulance', 'police'],
    places: index % 2 === 0 ? null : placeNames,
    stationNames: [],
  });
});

/** Inserts subscribers who are all eligible for GRONINGEN_FIRE. */
export async function seedSubscriptions(
  database: Database,
  platform: PushPlatform,
  rowCount: number,
): Promise<void> {
  const filters = ALERT_FILTERS.map(filter => JSON.stringify(filter));
  await sql`
    INSERT INTO subscriptions
      (install_id, push_token, platform, tone, alert_filter, updated_at, renewed_at)
    SELECT
      gen_random_uuid(),
      encode(sha256(uuid_send(gen_random_uuid())), 'hex'),
      ${platform},
      (${TONES}::text[])[1 + row_index % ${TONES.length}],
      (${filters}::json[])[1 + row_index % ${filters.length}],
      now(),
      now()
    FROM generate_series(1, ${rowCount}::integer) AS row_index
  `.execute(database);
}
