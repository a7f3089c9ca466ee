/** The type of a numbered vehicle that UNIT_NAMES_BY_VEHICLE_TYPE lacks. */
export const DEFAULT_VEHICLE_TYPE = 'Dienstvoertuig';

/** A unit has the type that lists the start of its name. */
export const UNIT_NAMES_BY_VEHICLE_TYPE: Record<string, string[]> = {
  Blusvoertuig: [
    'Tankautospuit',
    'Reservetankautospuit',
    'Natuurbrandvoertuig',
    'Schuimblusvoertuig',
  ],
  Redvoertuig: ['Hoogwerker', 'Autoladder'],
  Hulpverleningsvoertuig: [
    'Hulpverleningsvoertuig',
    'Voertuig gevaarlijke stoffen',
  ],
  Waterongevallenvoertuig: ['Duikwagen', 'Oppervlaktereddingsteam'],
  Vaartuig: ['Brandweerboot', 'Reddingboot'],
  Helikopter: ['Traumahelikopter'],
  Ondersteuning: [
    'Commandowagen',
    'Container gevaarlijke stoffen',
    'Dompelpomp',
    'Droneteam',
    'Haakarmvoertuig',
    'Hulpverleningscontainer',
    'Lichtmast',
    'Logistiek voertuig',
    'Materiaalwagen',
    'Olieschermen',
    'Ontsmettingscontainer',
    'Poederblusaanhanger',
    'Schuimbluscontainer',
    'Slangencontainer',
    'Veetakel',
    'Verzorgingscontainer',
    'Watertankcontainer',
  ],
};
