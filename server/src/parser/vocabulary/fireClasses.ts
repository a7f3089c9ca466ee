import type { ClassRow, ClassTable, Refinement } from './incidentClass';

const CHIMNEY: Refinement = ['schoorsteen', 'Schoorsteenbrand', 'chimneyFire'];

/** Later tasks keep the class of the fire, but report no new one. */
const FOLLOW_UP_REFINEMENTS: Refinement[] = [
  ['tbo', 'Brandonderzoek'],
  ['nablussen', 'Nablussen'],
];

const HOME_REFINEMENTS: Refinement[] = [
  CHIMNEY,
  ['keuken', 'Keukenbrand'],
  ['zolder', 'Zolderbrand'],
  ['kelder', 'Kelderbrand'],
  ['dak', 'Dakbrand'],
  ['rietendak', 'Brand in woning met rieten dak'],
  ['flat', 'Brand in flat'],
  ['meterkast', 'Brand in meterkast'],
];

const BUILDING_REFINEMENTS: Refinement[] = [
  CHIMNEY,
  ['woning', 'Woningbrand'],
  ['dak', 'Dakbrand'],
  ['leegstaand', 'Brand in leegstaand pand'],
  ['loods', 'Brand in loods of schuur'],
  ['schuurtje', 'Brand in schuurtje'],
  ['berging', 'Brand in berging of garage'],
  ['chalet', 'Brand in chalet'],
];

const VEHICLE_REFINEMENTS: Refinement[] = [
  ['vrachtauto', 'Vrachtwagenbrand'],
  ['camper', 'Camperbrand'],
  ['caravan', 'Caravanbrand'],
  ['auto|personenauto', 'Autobrand'],
  ['bestelbus', 'Bestelbus in brand'],
  ['bus', 'Bus in brand'],
  ['scooter|bromfiets', 'Scooterbrand'],
  ['motor', 'Motor in brand'],
  ['aanhanger', 'Aanhanger in brand'],
  ['bouwvoert', 'Landbouw- of bouwvoertuig in brand'],
];

/** Control rooms write "BR woning"; others "Brand woning" or "Woningbrand". */
function defineFire(
  objects: string,
  headline: string,
  refinements: Refinement[] = [],
): ClassRow {
  const phrases = objects
    .split('|')
    .flatMap(object => [`br ${object}`, `brand ${object}`, `${object}brand`]);
  return [
    [...phrases, headline].join('|'),
    headline,
    [...FOLLOW_UP_REFINEMENTS, ...refinements],
  ];
}

export const FIRE_CLASSES: ClassTable = {
  buildingFire: [
    defineFire('woning', 'Woningbrand', HOME_REFINEMENTS),
    defineFire('gebouw', 'Brand in gebouw', BUILDING_REFINEMENTS),
    defineFire('bijgebouw', 'Brand in bijgebouw', BUILDING_REFINEMENTS),
    defineFire('agrarisch', 'Brand bij agrarisch bedrijf'),
    defineFire('bijeenkomst', 'Brand in publiek gebouw'),
    defineFire('cel|gevangenis', 'Brand in cellencomplex'),
    defineFire('gezondheidszorg', 'Brand in zorginstelling'),
    defineFire('industrie', 'Brand bij bedrijf'),
    defineFire('kantoor', 'Brand in kantoor'),
    defineFire('logies', 'Brand in hotel of vakantieverblijf'),
    defineFire('onderwijs', 'Brand in school'),
    defineFire('sport', 'Brand in sportgebouw'),
    defineFire('winkel', 'Brand in winkel'),
    ['binnenbrand', 'Binnenbrand'],
    ['br|brand|middelbrand', 'Brand', BUILDING_REFINEMENTS],
    defineFire('gerucht', 'Mogelijke brand'),
  ],
  chimneyFire: [defineFire('schoorsteen', 'Schoorsteenbrand')],
  containerFire: [
    defineFire('container', 'Containerbrand', [
      ['ondergronds', 'Brand in ondergrondse container'],
    ]),
  ],
  outdoorFire: [
    defineFire('buiten', 'Buitenbrand'),
    defineFire('buiten industrie', 'Brand op bedrijfsterrein'),
    defineFire('afval', 'Afvalbrand'),
    defineFire('berm|berm/bosschage', 'Bermbrand'),
  ],
  wildfire: [
    defineFire('natuur', 'Natuurbrand'),
    defineFire('bos', 'Bosbrand'),
    defineFire('duin', 'Duinbrand'),
    defineFire('heide', 'Heidebrand'),
    defineFire('riet', 'Rietbrand'),
    defineFire('veen', 'Veenbrand'),
  ],
  vehicleFire: [
    defineFire('wegvervoer|voertuig', 'Voertuigbrand', VEHICLE_REFINEMENTS),
    defineFire('auto', 'Autobrand'),
    defineFire('scheepvaart', 'Scheepsbrand'),
    defineFire('spoor|spoorvervoer', 'Brand op het spoor'),
    defineFire('luchtvaart', 'Vliegtuigbrand'),
  ],
  automaticAlarm: [
    [
      'oms|oms br|oms brandmelding|oms beheerssysteem|oms br beheerssyst.|pac|pac brandmelding|autom. brand|automatische brandmelding|brandmelding',
      'Automatisch brandalarm',
    ],
    [
      'oms handmelder|oms drukknop|oms drukknopmelding|pac handmelder',
      'Handbrandmelder ingedrukt',
    ],
    ['oms gev. stof|pac gev. stof', 'Automatisch alarm gevaarlijke stof'],
    ['rookmelder', 'Rookmelder gaat af'],
    ['luid/optisch alarm', 'Alarm gaat af'],
  ],
  relocation: [
    [
      'herbezet./kazerneren|herbezetting|kazerneren',
      'Herbezetting van kazerne',
    ],
  ],
  other: [
    defineFire('nacontrole', 'Nacontrole na brand'),
    ['nacontrole', 'Nacontrole na brand'],
    ['nablussen', 'Nablussen'],
    ['fasewisseling natuurbrand', 'Natuurbrandrisico gewijzigd'],
  ],
};
