const TIME = '2026-01-01T12:00:00.000Z';

export const SAMPLE_INCIDENT = {
  id: 'incident-1',
  eventId: 'incident-1',
  receivedAt: TIME,
  dispatchedAt: TIME,
  rawText: 'BR Haren',
  readableText: 'Brand',
  service: 'fire',
  priority: null,
  incidentType: 'outdoorFire',
  messageType: 'dispatch',
  escalationLevel: null,
  gripLevel: null,
  place: 'Haren',
  municipality: 'Groningen',
  street: null,
  siteName: null,
  isOutsideProvince: false,
  lat: 53.172,
  lon: 6.606,
  locationPrecision: 'place',
  capcodes: ['0401998'],
  vehicleNumbers: [],
};

/**
 * One row for each table, as the server stored it after the named migration.
 * A new migration adds an entry; the entries of released ones never change.
 */
export const SAMPLE_ROWS_BY_MIGRATION: Record<
  string,
  Record<string, object>
> = {
  '001_incidents': {
    incidents: {
      id: 'incident-1',
      event_id: 'incident-1',
      received_at: TIME,
      dispatched_at: TIME,
      search_text: 'haren brand br haren',
      search_grams: [
        12416, 12526, 12530, 12544, 12658, 12800, 12928, 13038, 13312, 13409,
        14080, 14180, 14592, 14689, 14693,
      ],
      source: 'receiver',
      frame: '14.116',
      text_key: 'br haren',
      document: SAMPLE_INCIDENT,
    },
  },
  '002_sources': {
    source_statuses: { source: 'receiver', last_message_at: TIME },
    message_parts: {
      line_hash: 'line-hash',
      flag: 'F',
      frame: '14.116',
      capcodes: ['0401998'],
      text: 'P 2 BNN-02 BR ',
      source_time: TIME,
      dispatched_at: TIME,
    },
    clamped_times: {
      source_time: TIME,
      text_hash: 'text-hash',
      dispatched_at: TIME,
    },
  },
  '003_units': {
    imported_units: {
      capcode: '0101001',
      vehicle_number: '13-2531',
      unit_name: 'TS 13-2531',
      station: 'Aalsmeer',
      service: 'fire',
    },
  },
  '004_subscriptions': {
    subscriptions: {
      install_id: '0b8f6a52-6f3e-4c1d-9a77-3d2f1c5e8b90',
      push_token: 'push-token',
      platform: 'ios',
      tone: 'station',
      alert_filter: {
        services: ['fire'],
        placeKeys: ['winsum'],
        stationKeys: [],
        priorityThreshold: null,
        quietHours: { start: '23:00', end: '07:00' },
        excludedIncidentTypes: [],
        majorIncidentOverrideEnabled: false,
        followUpSoundEnabled: true,
      },
      updated_at: TIME,
      renewed_at: TIME,
    },
    failing_push_platforms: { platform: 'ios' },
  },
  '005_adReports': {
    ad_reports: {
      ad_id: 'tip-chimney',
      reason: 'irrelevant',
      report_count: 2,
      last_reported_at: TIME,
    },
  },
};
