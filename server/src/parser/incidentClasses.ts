import { INCIDENT_TYPES, type Service } from '@torenwacht/common/incident';
import {
  createPhraseIndex,
  listPhrases,
  type PhraseMatch,
} from './phraseIndex';
import { getKey, type Token } from './tokens';
import {
  ACCIDENT_CLASSES,
  ASSISTANCE_CLASSES,
} from './vocabulary/assistanceClasses';
import { FIRE_CLASSES } from './vocabulary/fireClasses';
import type {
  ClassTable,
  IncidentClass,
  Refinement,
} from './vocabulary/incidentClass';
import { SCALE_SIZE_WORDS } from './vocabulary/keywords';
import { MEDICAL_CLASSES } from './vocabulary/medicalClasses';
import { POLICE_CLASSES } from './vocabulary/policeClasses';

interface RefinableClass extends IncidentClass {
  refinements: Refinement[];
}

function listClassEntries(
  table: ClassTable,
  service: Service | null,
): [string, RefinableClass][] {
  return INCIDENT_TYPES.flatMap(incidentType =>
    (table[incidentType] ?? []).map(
      ([phrases, headline, refinements = []]): [string, RefinableClass] => [
        phrases,
        { incidentType, headline, service, refinements },
      ],
    ),
  );
}

const classIndex = createPhraseIndex([
  ...listClassEntries(FIRE_CLASSES, 'fire'),
  ...listClassEntries(ASSISTANCE_CLASSES, 'fire'),
  ...listClassEntries(ACCIDENT_CLASSES, null),
  ...listClassEntries(MEDICAL_CLASSES, 'ambulance'),
  ...listClassEntries(POLICE_CLASSES, 'police'),
]);

/**
 * Returns the first class that starts from `minIndex` to `maxIndex`. A class in
 * brackets or in a scale ("Middel BR") counts only when there is no other.
 */
export function findClass(
  tokens: Token[],
  minIndex: number,
  maxIndex: number,
): PhraseMatch<RefinableClass> | undefined {
  const matches = listPhrases(classIndex, tokens).filter(
    ({ startIndex }) => startIndex >= minIndex && startIndex <= maxIndex,
  );
  const mainMatch = matches.find(
    ({ startIndex }) =>
      !tokens[startIndex]?.isBracketed &&
      !SCALE_SIZE_WORDS.has(getKey(tokens, startIndex - 1)),
  );
  return mainMatch ?? matches[0];
}

export function refineClass(
  baseClass: RefinableClass,
  detailTokens: Token[],
): IncidentClass {
  const detailKeys = detailTokens.map(({ key }) => key);
  const refinement = baseClass.refinements.find(([details]) =>
    details.split('|').some(detail => detailKeys.includes(detail)),
  );
  const [, refinedHeadline, refinedType] = refinement ?? [];
  const headline = refinedHeadline ?? baseClass.headline;
  const incidentType = refinedType ?? baseClass.incidentType;
  const setting = detailKeys.find(key => key === 'binnen' || key === 'buiten');
  return {
    service: baseClass.service,
    incidentType,
    headline:
      incidentType === 'gasLeak' && setting
        ? `${headline} ${setting}`
        : headline,
  };
}
