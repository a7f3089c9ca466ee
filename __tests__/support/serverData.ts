import type { Ad } from '@torenwacht/common/ads';
import type { Incident } from '@torenwacht/common/incident';
import { fakes } from './fakes';

export const SMOKE_DETECTOR_AD: Ad = {
  id: 'smoke-detector',
  advertiser: 'Bouwmarkt Bedum',
  title: 'Test je rookmelder',
  body: 'Druk elke maand op de testknop.',
  icon: 'smokeDetector',
  url: 'https://advertiser.invalid/rookmelder',
};

export function getPastTimestamp(ageMs: number) {
  return new Date(Date.now() - ageMs).toISOString();
}

/** Stores incidents headed "Melding 1", "Melding 2"; later calls count on. */
export function storeIncidents(count: number, fields: Partial<Incident> = {}) {
  return Array.from({ length: count }, () =>
    fakes.server.storeIncident({
      readableText: `Melding ${fakes.server.incidents.length + 1}`,
      ...fields,
    }),
  );
}

/** Returns the headlines from "Melding `newestNumber`" downwards. */
export function buildHeadlines(newestNumber: number, oldestNumber = 1) {
  return Array.from(
    { length: newestNumber - oldestNumber + 1 },
    (_, index) => `Melding ${newestNumber - index}`,
  );
}
