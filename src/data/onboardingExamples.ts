import type { Incident } from '@torenwacht/common/incident';

const EXAMPLE_FIRE = {
  id: 'example-fire',
  eventId: 'example-fire',
  receivedAt: '2026-01-01T20:50:00.000Z',
  dispatchedAt: '2026-01-01T20:50:00.000Z',
  rawText: '',
  readableText: 'Brand in bijgebouw',
  service: 'fire',
  priority: 1,
  incidentType: 'buildingFire',
  messageType: 'dispatch',
  escalationLevel: 'medium',
  gripLevel: null,
  place: 'Harkstede',
  municipality: null,
  street: 'Hoofdweg',
  siteName: null,
  isOutsideProvince: false,
  lat: null,
  lon: null,
  locationPrecision: null,
  capcodes: [],
  vehicleNumbers: [],
} satisfies Incident;

const EXAMPLE_GAS_LEAK = {
  ...EXAMPLE_FIRE,
  id: 'example-gas-leak',
  dispatchedAt: '2026-01-01T19:47:00.000Z',
  readableText: 'Gaslucht buiten',
  priority: 2,
  incidentType: 'gasLeak',
  escalationLevel: null,
  place: 'Winsum',
  street: 'Tammingasingel',
} satisfies Incident;

/** The messages drawn in the onboarding illustrations. */
export const EXAMPLE_INCIDENTS = [EXAMPLE_FIRE, EXAMPLE_GAS_LEAK];
