import type { ClassTable, Refinement } from './incidentClass';

export const LIFEBOAT_HEADLINE = 'Reddingboot opgeroepen';

const TASK_REFINEMENTS: Refinement[] = [
  ['reanimatie', 'Reanimatie', 'resuscitation'],
  ['afhijsen', 'Patiënt naar beneden takelen', 'assistance'],
  ['inhijsen', 'Patiënt naar boven takelen', 'assistance'],
  ['tilassistentie|til', 'Tilhulp voor ambulance', 'assistance'],
  ['deur', 'Deur openen voor hulpverleners', 'assistance'],
  ['patientverv', 'Patiënt vervoeren uit ruw terrein', 'assistance'],
  ['wegdek', 'Wegdek schoonmaken', 'assistance'],
  ['watersporter', 'Watersporter in problemen', 'waterRescue'],
];

const SUBSTANCE_REFINEMENTS: Refinement[] = [
  ['gaslekkage|gas', 'Gaslekkage', 'gasLeak'],
  ['gaslucht', 'Gaslucht', 'gasLeak'],
  ['koolmonoxide', 'Mogelijk koolmonoxide'],
  ['benzine', 'Benzinelucht'],
];

const ROAD_REFINEMENTS: Refinement[] = [
  ['letsel', 'Ongeval met letsel'],
  ['materieel', 'Ongeval met blikschade'],
];

/** The fire service's work other than fires. */
export const ASSISTANCE_CLASSES: ClassTable = {
  gasLeak: [
    ['gaslekkage|gaslek', 'Gaslekkage'],
    ['gaslucht', 'Gaslucht'],
  ],
  hazardousMaterials: [
    [
      'ongeval gev. stof|ongeval weg gev. stof|ongeval gevaarlijke stof|ibgs|ibgs overig',
      'Incident met gevaarlijke stof',
      SUBSTANCE_REFINEMENTS,
    ],
    [
      'stank|stank/hind. lucht|stankoverlast',
      'Vreemde lucht',
      SUBSTANCE_REFINEMENTS,
    ],
    ['co-melder', 'Koolmonoxidemelder gaat af'],
    ['bodemverontreiniging', 'Bodemverontreiniging'],
    ['verontr. opp.water', 'Waterverontreiniging'],
  ],
  animal: [
    ['dier in problemen', 'Dier in nood'],
    ['dier in put/kelder', 'Dier in put of kelder'],
    ['dier in/op ijs', 'Dier in nood op het ijs'],
    ['dier op hoogte', 'Dier vast op hoogte'],
    ['dier te water', 'Dier te water'],
  ],
  lift: [['liftopsluiting', 'Opgesloten in lift']],
  stormDamage: [['stormschade', 'Stormschade']],
  flooding: [['wateroverlast', 'Wateroverlast']],
  assistance: [
    [
      'ass. ambu|assistentie ambu|assistentie ambulance',
      'Assistentie voor ambulance',
      TASK_REFINEMENTS,
    ],
    ['ass. pol|ass. politie|assistentie politie', 'Assistentie voor politie'],
    [
      'dienstverlening|dv|dv aan derden|dv brw|dv multi|dv wegvervoer|dienst aan derden',
      'Brandweer verleent hulp',
      TASK_REFINEMENTS,
    ],
    [
      'hv|hv overig|hulpverlening',
      'Hulpverlening',
      [...TASK_REFINEMENTS, ...SUBSTANCE_REFINEMENTS],
    ],
    ['tilassistentie', 'Tilhulp voor ambulance'],
    ['afhijsen', 'Patiënt naar beneden takelen'],
    ['buitensluiting', 'Bewoner buitengesloten'],
    ['bijstand', 'Brandweer verleent bijstand'],
    ['opstarten logistiek|ophalen ademlucht', 'Logistieke ondersteuning'],
  ],
  other: [
    [
      'uitval nutsvoorz.',
      'Storing in gas, water of stroom',
      [['elektriciteit', 'Stroomstoring']],
    ],
    ['geplande actie', 'Geplande inzet'],
  ],
};

/** Classes that any service sends. */
export const ACCIDENT_CLASSES: ClassTable = {
  trafficAccident: [
    [
      'ongeval wegvervoer|hv weg|aanrijding|verkeersongeval',
      'Verkeersongeval',
      ROAD_REFINEMENTS,
    ],
    [
      'letsel|hv letsel|ongeval letsel|ongeval wegvervoer letsel|hv weg letsel|aanrijding letsel',
      'Ongeval met letsel',
    ],
    [
      'ongeval materieel|ongeval wegvervoer materieel|hv weg materieel',
      'Ongeval met blikschade',
    ],
  ],
  accident: [
    ['ongeval', 'Ongeval', TASK_REFINEMENTS],
    [
      'ongeval spoor|ongeval spoorvervoer|hv spoor|hv spoor letsel|spoor incident',
      'Ongeval op het spoor',
    ],
    ['ongeval luchtvaart|hv luchtvaart', 'Luchtvaartongeval'],
    ['beknelling', 'Persoon bekneld'],
    ['explosie', 'Explosie'],
    ['instorting', 'Instorting'],
    ['instortingsgevaar', 'Instortingsgevaar'],
    ['aardbeving', 'Aardbeving'],
  ],
  waterRescue: [
    ['persoon te water|ongeval water persoon te water', 'Persoon te water'],
    ['persoon door ijs|persoon in/op ijs', 'Persoon in nood op het ijs'],
    [
      'voertuig te water|ongeval wegvervoer voertuig te water|ongeval water voertuig te water',
      'Voertuig te water',
      [['auto|personenauto', 'Auto te water']],
    ],
    [
      'schip/watersp. in problemen|ongeval water schip/watersp. in problemen',
      'Schip of watersporter in problemen',
    ],
    ['schip in nood|vaartuig in problemen|mayday', 'Schip in nood'],
    [
      'ongeval water|ongeval op water|ongeval scheepvaart|waterongeval',
      'Ongeval op het water',
    ],
  ],
};
