import type { Priority } from '@torenwacht/common/incident';
import type { ClassTable } from './incidentClass';

export const HELICOPTER_HEADLINE = 'Traumahelikopter opgeroepen';
export const AMBULANCE_BRIDGE_HEADLINE = 'Ambulance passeert brug';
export const OTHER_BRIDGE_HEADLINE = 'Hulpdienst passeert brug';

/** For ambulance rides, which name no class. */
export const RIDE_HEADLINES: Record<Priority, string> = {
  1: 'Ambulance met spoed',
  2: 'Ambulance opgeroepen',
  3: 'Gepland ambulancevervoer',
};

export const MEDICAL_CLASSES: ClassTable = {
  medical: [['spoed ambu|spoed ambulance', RIDE_HEADLINES[1]]],
  resuscitation: [['reanimatie|inzet aed', 'Reanimatie']],
  helicopter: [
    [
      'mmt|mmt inzet|heli|heli inzet|traumaheli|lifeliner|lifeliner 1|lifeliner 2|lifeliner 3|lifeliner 4',
      HELICOPTER_HEADLINE,
    ],
  ],
  relocation: [['vws|graag posten', 'Ambulance paraat op andere post']],
  other: [['einde vws', 'Ambulance terug naar eigen post']],
};
