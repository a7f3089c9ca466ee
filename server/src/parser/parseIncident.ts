import { hash } from 'node:crypto';
import type { Incident } from '@torenwacht/common/incident';
import { normalizeText } from '@torenwacht/common/text';
import type { UnitIndex } from '@torenwacht/common/units';
import type { PagerMessage } from '../ingest/pagerMessage';
import { listAddressedBridges } from './bridgeWarning';
import { describeMessage } from './description';
import { parseEscalationLevel, parseGripLevel } from './escalation';
import { locateMessage } from './location/locateMessage';
import { collectRegionEvidence } from './location/regionEvidence';
import { maskPhoneNumbers, maskPostcodeLetters } from './masking';
import { parseLayout } from './messageLayout';
import { parseService } from './service';
import { parseVehicleNumbers } from './vehicleNumbers';

const ID_LENGTH = 24;
/** Bit errors produce these, and PostgreSQL cannot store some of them. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

function createIncidentId(
  rawText: string,
  dispatchedAt: string,
  capcodes: string[],
): string {
  const parts = [normalizeText(rawText), dispatchedAt, ...capcodes.toSorted()];
  return hash('sha256', parts.join('\n')).slice(0, ID_LENGTH);
}

/** Returns null when `message` is empty or not for the province of Groningen. */
export function parseIncident(
  message: PagerMessage,
  unitIndex: UnitIndex,
): Incident | null {
  const capcodes = [...new Set(message.capcodes)];
  const text = maskPhoneNumbers(
    message.text.replace(UNPRINTABLE_CHARACTERS, ' ').trim(),
  );
  if (text === '') {
    return null;
  }

  const unmaskedLayout = parseLayout(text);
  const service = parseService(unmaskedLayout, capcodes, unitIndex);
  // Weak reception can hide that a message is an ambulance's.
  const mayBeMedical = service === 'ambulance' || service === 'unknown';
  const rawText = mayBeMedical ? maskPostcodeLetters(text) : text;
  const layout = rawText === text ? unmaskedLayout : parseLayout(rawText);

  const vehicleNumbers = parseVehicleNumbers(layout);
  const evidence = collectRegionEvidence(layout, capcodes, vehicleNumbers);
  const bridges = listAddressedBridges(layout, capcodes);
  const location = locateMessage({ layout, evidence, bridges, capcodes });
  const isInProvince = location.place !== null && !location.isOutsideProvince;
  if (!isInProvince && !evidence.callsGroningenUnit) {
    return null;
  }

  const description = describeMessage({
    layout,
    location,
    unitCodes: [...capcodes, ...vehicleNumbers],
    isForBridgeKeeper: bridges.length > 0,
  });
  const dispatchedAt = message.dispatchedAt.toISOString();
  const id = createIncidentId(rawText, dispatchedAt, capcodes);
  return {
    id,
    receivedAt: dispatchedAt,
    dispatchedAt,
    rawText,
    service,
    priority: layout.priorityCode?.priority ?? null,
    escalationLevel: parseEscalationLevel(layout.tokens),
    gripLevel: parseGripLevel(layout.tokens),
    readableText: description.readableText,
    incidentType: description.incidentType,
    messageType: description.messageType,
    siteName: description.siteName,
    place: location.place,
    municipality: location.municipality,
    street: location.street,
    isOutsideProvince: location.isOutsideProvince,
    lat: location.lat,
    lon: location.lon,
    locationPrecision: location.locationPrecision,
    capcodes,
    vehicleNumbers,
    eventId: id,
  };
}
