import type { EscalationLevel, MessageType } from '@torenwacht/common/incident';

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const NORTHERN_TALK_GROUP = 'bnn';

/** Where a message has several, the first in this list wins. */
export const MESSAGE_TYPE_PHRASES: [string, MessageType][] = [
  ['test|testmelding|testoproep|testalarm|testbericht|proefalarm', 'test'],
  ['oefening|oef|systeemoefening', 'exercise'],
  [
    'intrekken|ingetrokken|vervalt|vervallen|annuleren|geannuleerd|cancel|gecanceld|komt niet meer',
    'cancellation',
  ],
  ['contact|bellen|bel oc|svp bel|afstemverzoek', 'notice'],
  [
    'afgesloten|weer vrij|brandkraan|buiten dienst|inzetbaar|gepasseerd|nabespreking|evaluatie',
    'notice',
  ],
];

/** For a message of that type that names no incident class. */
export const MESSAGE_TYPE_HEADLINES: Partial<Record<MessageType, string>> = {
  test: 'Proefalarm',
  exercise: 'Oefening',
  cancellation: 'Oproep ingetrokken',
};

/** A scale is a size followed by a kind: "Zeer gr. BR". */
export const SCALE_SIZES: [string, EscalationLevel][] = [
  ['middel', 'medium'],
  ['grote', 'large'],
  ['groot', 'large'],
  ['zeer grote', 'veryLarge'],
  ['zeer groot', 'veryLarge'],
  ['zeer gr.', 'veryLarge'],
];
export const SCALE_KINDS = ['br', 'brand', 'hv', 'wo', 'ibgs'];
export const SCALE_SIZE_WORDS = createWordSet('kleine middel grote groot gr');

/** Details that follow a class; needed where a feed drops their brackets. */
export const DETAIL_PHRASES = `
  aanhanger|aed|afhijsen|aflossing|ags|auto|berging/garage|bestelbus|binnen|
  blusheli|bromfiets|buiten|camper|caravan|chalet|controleur preventie|dak|
  detectie: algemeen|detectie: rook/hitte|detectie: sprinkler|deur openen|
  elektriciteit|flat|gaslekkage|gaslucht|hand crew|herbezetting|hoekwoning|
  inhijsen|inzet aed|keet/hok/schuurtje|kelder|keuken|koolmonoxide|
  land-/bouwvoert|leegstaand pand|letsel|lichte thv|loods/grote schuur|
  los dak/geveldeel|los object|meervoudig|met brand|meterkast|meting|motor|
  nablussen|oefening|ondergronds|ovd-b|ovd-bz|ovd-g|patientverv. ruw ter.|
  personenauto|portiekwoning|
  reanimatie|rietendak|schoorsteen|scooter|sectie brw.|soort lucht: benzine|
  soort stremming: pechgeval|tbo|team digitale verkenning|tilassistentie|
  uitbr.: laag|uitbr.: normaal|uitbr.: hoog|uitbr.: zeer hoog|veetakel|
  verlichting|vrachtauto|vreemde lucht|watersporter in problemen|
  wegdek reinigen|woning|zichtscherm|zolder|zware thv`;

/** Words that can precede the priority: "Tweede alarmering: A1". */
export const PRIORITY_PREFIX_WORDS = createWordSet(`
  tweede herhaalde alarmering oproep annuleren inzet vervalt oefening test`);

/** Words beside the numbers of a ride, before or after the address. */
export const RIDE_WORDS = createWordSet(`
  ambu dia rit bon regio icnum vws directe inzet vervalt mka glm mmt ovdg`);

/** The number after one of these words is not a vehicle's. */
export const REFERENCE_WORDS = createWordSet('rit bon icnum gms ref');

/** Stay in capitals when the letter case of a text is restored. */
export const ACRONYMS = createWordSet(`
  azc bnn bv cbs ggd ggz gms grip hovd knrm kwc mka mkb mknn mmt ns obs oc ovd
  ovdg ts umcg wzc zcc zkh nz oz zz wz`);
