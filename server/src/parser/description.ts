import type { Incident } from '@torenwacht/common/incident';
import { findLifeboatStation, isHelicopterCode } from './capcodes';
import { toSentenceCase } from './letterCase';
import type { MessageLocation } from './location/locateMessage';
import type { MessageLayout } from './messageLayout';
import { parseMessageType } from './messageType';
import { LIFEBOAT_HEADLINE } from './vocabulary/assistanceClasses';
import type { IncidentClass } from './vocabulary/incidentClass';
import { MESSAGE_TYPE_HEADLINES } from './vocabulary/keywords';
import {
  AMBULANCE_BRIDGE_HEADLINE,
  HELICOPTER_HEADLINE,
  OTHER_BRIDGE_HEADLINE,
  RIDE_HEADLINES,
} from './vocabulary/medicalClasses';

type Description = Pick<
  Incident,
  'readableText' | 'incidentType' | 'messageType' | 'siteName'
>;
type Subject = Pick<IncidentClass, 'incidentType' | 'headline'>;

interface DescriptionInput {
  layout: MessageLayout;
  location: MessageLocation;
  /** Capcodes and vehicle numbers. */
  unitCodes: string[];
  isForBridgeKeeper: boolean;
}

/** A call-out word, or the vehicle number that ends a message's last fragment. */
const DISPATCH_PATTERN =
  /\b(inzet|spoed|grip|kazernealarm|korpsalarm|01\d{4}$)/i;
const BRIDGE_WARNING_WORDS = /ambu|spoed|passage|vrij ?houden|dicht/i;
const OTHER_SERVICE_WORDS = /brandweer|\bbrw\b|politie|hulpdienst/i;
/** A leading priority and talk group, and trailing vehicle numbers. */
const CODE_PATTERN = /^(p(rio)? ?\d:? +)?(b[a-z]{2}-\d\d +)?|( \d{6})+$/gi;

function findBridgeSubject({
  text,
  priorityCode,
}: MessageLayout): Subject | null {
  if (OTHER_SERVICE_WORDS.test(text)) {
    return { incidentType: 'bridgeWarning', headline: OTHER_BRIDGE_HEADLINE };
  }
  return priorityCode || BRIDGE_WARNING_WORDS.test(text)
    ? { incidentType: 'bridgeWarning', headline: AMBULANCE_BRIDGE_HEADLINE }
    : null;
}

/** Returns the class in the text, or else the one that the units imply. */
function findSubject(
  { layout, unitCodes, isForBridgeKeeper }: DescriptionInput,
  isNotice: boolean,
): Subject | null {
  const { incidentClass, priorityCode } = layout;
  if (isForBridgeKeeper) {
    return isNotice ? null : findBridgeSubject(layout);
  }
  if (incidentClass || isNotice) {
    return incidentClass;
  }
  if (unitCodes.some(isHelicopterCode)) {
    return { incidentType: 'helicopter', headline: HELICOPTER_HEADLINE };
  }
  if (priorityCode?.service === 'ambulance') {
    return {
      incidentType: 'medical',
      headline: RIDE_HEADLINES[priorityCode.priority],
    };
  }
  return priorityCode && findLifeboatStation(unitCodes)
    ? { incidentType: 'waterRescue', headline: LIFEBOAT_HEADLINE }
    : null;
}

/** Returns the words of an unknown class, or else the text without codes. */
function extractUnknownSubject({ layout, location }: DescriptionInput): string {
  if (layout.isPoliceForm && location.place !== null) {
    return layout.text
      .replace(/\bprio ?\d.*/i, '')
      .replaceAll('/', ', ')
      .toLowerCase();
  }
  return location.street && location.siteName
    ? location.siteName
    : layout.text.replace(CODE_PATTERN, '');
}

function formatUnknownSubject(input: DescriptionInput): string {
  const sentence = toSentenceCase(
    extractUnknownSubject(input).replace(/\s+/g, ' ').trim(),
  );
  const { place } = input.location;
  return place ? sentence.replace(place.toLowerCase(), place) : sentence;
}

export function describeMessage(input: DescriptionInput): Description {
  const { layout, location } = input;
  const announcedType = parseMessageType(layout, location.street !== null);
  const subject = findSubject(input, announcedType === 'notice');
  const isDispatch =
    subject !== null ||
    !layout.isFreeText ||
    location.street !== null ||
    DISPATCH_PATTERN.test(layout.text);
  const messageType = announcedType ?? (isDispatch ? 'dispatch' : 'notice');
  // The end of an unknown class cannot be told from the start of the site.
  const isSiteReliable =
    subject !== null || layout.isPoliceForm || input.isForBridgeKeeper;
  return {
    readableText:
      subject?.headline ??
      MESSAGE_TYPE_HEADLINES[messageType] ??
      formatUnknownSubject(input),
    incidentType: subject?.incidentType ?? 'other',
    messageType,
    siteName: isSiteReliable ? location.siteName : null,
  };
}
