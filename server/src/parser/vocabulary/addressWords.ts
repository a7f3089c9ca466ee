import { createWordSet } from './keywords';

/** Endings that a site's name rarely has. */
export const STREET_TYPES =
  'straat weg laan pad dijk singel kade plein steeg dreef gracht'.split(' ');
export const STREET_ENDING = new RegExp(`(?<=.)(${STREET_TYPES.join('|')})$`);

/** Written in lower case inside a name. */
export const PARTICLES = createWordSet(
  'van de den der het ter ten te t aan en op in vd',
);

export const TITLES = createWordSet(`
  burgemeester burg dokter doctor dr meester mr professor prof dominee ds
  ingenieur ir wethouder weth sint st prins prinses pr koning koningin kon
  generaal gen pastoor past monseigneur mgr gebroeders gebr mevrouw mevr
  familie fam jonkheer jhr kapitein kapt`);

/** Words before a name that make it another street: "Oude Rijksweg". */
export const STREET_MODIFIERS = createWordSet(`
  oude nieuwe verlengde korte lange kleine grote hoge lage gedempte
  noordelijke oostelijke zuidelijke westelijke eerste tweede derde 1e 2e 3e`);

/** The abbreviated last word of one part of a split street: "Hoofdstraat W". */
export const STREET_PART_SUFFIXES = createWordSet('n o z w nz oz zz wz');

export const ABBREVIATIONS_BY_WORD: ReadonlyMap<string, string> = new Map(
  Object.entries({
    eerste: '1e',
    tweede: '2e',
    derde: '3e',
    vierde: '4e',
    gedempte: 'ged',
    verlengde: 'verl',
    nieuwe: 'nw',
    nwe: 'nw',
    grote: 'gr',
    kleine: 'kl',
    noord: 'n',
    oost: 'o',
    zuid: 'z',
    west: 'w',
    noordzijde: 'nz',
    oostzijde: 'oz',
    zuidzijde: 'zz',
    westzijde: 'wz',
  }),
);

/** Words that start the name of a site, never that of a street. */
export const SITE_WORD =
  /^(azc|cafe|camping|cbs|obs|restaurant|stichting|umcg|wzc)$|(bedrijf|centrum|complex|flat|garage|hotel|huis|kamer|kazerne|post|school|sporthal|station|zwembad)$/;

/** Link street and place in a sentence: "Herestraat in Groningen". */
export const PLACE_PREPOSITIONS = createWordSet('in te bij');
