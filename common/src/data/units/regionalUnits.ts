import type { UnitGroup } from './unitGroup';

/**
 * Groningen's units that belong to no single fire station. Their `station`
 * must not equal a fire station's name, or its followers would be alerted.
 */
export const REGIONAL_GROUPS: UnitGroup[] = [
  {
    station: 'Regio Groningen',
    service: 'fire',
    units: {
      'Officier van dienst West': '01-3493=0400308 0400114 0400134',
      'Officier van dienst Midden': '01-3593=0400310 0400111 0400131',
      'Officier van dienst Oost': '01-3693=0400311 0400113 0400133',
      'Officier van dienst Noord': '01-3793=0400309 0400112 0400132',
      'Hoofdofficier van dienst': '01-0191=0400014 0400016',
      'Commandant van dienst': '01-1990 0400011',
      'Adviseur gevaarlijke stoffen':
        '01-0126=0400299 01-0192=0400006 0400007 0400008',
      Informatiemanager: '01-0194=0400053 0400028',
      Woordvoerder: '01-0195=0400021 0400022',
      'Team brandonderzoek': '01-0196',
      'Leider technische hulpverlening': '01-1901',
      Reservetankautospuit: '01-0131 01-0132 01-0133 01-0134 01-0135 01-0136',
      Hulpverleningsvoertuig: '01-0106',
      Haakarmvoertuig: '01-0182',
      'Logistiek voertuig': '01-0185 01-0187 01-0189',
      Materiaalwagen: '01-0102 01-0107',
      'Technische dienst': '01-0001 01-0002 01-0003 01-0004 01-0005 01-0006',
      Dienstauto:
        '01-0101 01-0103 01-0104 01-0105 01-0108 01-1902 01-1904 01-1906 01-1909',
      'Pelotonscommandant logistiek': '0400001 0400003 0400004 0400005',
      'Bemanning commandowagen': '0400057',
      Teamleider: '0400266 0400531 0401391 0401461',
      Brandpreventie: '0400255 0400256 0400852',
      'Collegiale opvang': '0400036',
      'Directeur veiligheidsregio': '0400010',
      'Regionaal operationeel team': '0400019',
      Crisiscommunicatie: '0400026 0400029 0400030 0400031',
      'Officier van dienst bevolkingszorg': '01-0401 01-0402 0400040 0400041',
      Bevolkingszorg: '0400025 0400027 0400043 0400044',
      'ICT-ondersteuning': '0400045 0400046',
      'Officier van Defensie': '0400049',
    },
  },
  {
    // This engine stands in at either of the city's two stations.
    station: 'Stad Groningen',
    service: 'fire',
    units: { Tankautospuit: '01-1833=0400274' },
  },
  {
    station: 'Eska Hoogezand',
    service: 'fire',
    units: { Bedrijfsbrandweer: '0400525' },
  },
  {
    station: 'Bosbrandweer Noord-Nederland',
    service: 'fire',
    units: {
      Natuurbrandvoertuig: '01-3941 01-3942 01-3943 01-3944',
      Autoladder: '01-3952',
      Materiaalwagen: '01-3901',
    },
  },
  {
    station: 'Regio Groningen',
    service: 'ambulance',
    units: {
      Soloambulance:
        '01-321 01-322 01-345 01-346 01-381 01-382 01-383 01-384 01-385 01-386',
      'Mobiele intensive care': '01-301',
      'Geneeskundig officier van dienst':
        '01-801 01-802 01-803 01-804 01-805 0420300 0420550',
      'Geneeskundig officier van dienst Noord': '0420301 0420551',
      'Geneeskundig officier van dienst Oost': '0420302 0420552',
      'Commandant geneeskundige zorg': '0402060',
      'Arts infectieziekten': '0402067',
      'Leiding ambulancezorg': '0402075 0420512',
      'Noodhulpteam Rode Kruis': '0402114',
      'Gezondheidskundig adviseur gevaarlijke stoffen': '0402130',
    },
  },
];

export const LIFEBOAT_GROUPS: UnitGroup[] = [
  {
    station: 'Eemshaven',
    service: 'unknown',
    units: { 'Reddingboot KNRM': '1735392 1735398 0400201' },
  },
  {
    station: 'Lauwersoog',
    service: 'unknown',
    units: { 'Reddingboot KNRM': '1735402 1735408 1735409' },
  },
];
