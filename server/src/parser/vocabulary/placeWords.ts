import { createWordSet } from './keywords';

export const HOME_PROVINCE = 'Groningen';
export const GERMANY = 'Duitsland';
export const NORTHERN_PROVINCES = ['Friesland', 'Drenthe'];

/** Places that border stations assist. The gazetteer ends at the border. */
export const GERMAN_PLACES = [
  'Bunde',
  'Haren',
  'Heede',
  'Leer',
  'Rhede',
  'Rütenbrock',
  'Weener',
  'Wymeer',
];

/**
 * Suffixes that tell namesakes apart, with the province or the present
 * municipality that they mean. A municipality's own name is a suffix too.
 */
export const PLACE_SUFFIXES: [phrases: string, area: string][] = [
  ['gn|gr', HOME_PROVINCE],
  ['fr|frl', 'Friesland'],
  ['dr', 'Drenthe'],
  ['ov', 'Overijssel'],
  ['ge|gld', 'Gelderland'],
  ['ut', 'Utrecht'],
  ['nh', 'Noord-Holland'],
  ['zh', 'Zuid-Holland'],
  ['nb', 'Noord-Brabant'],
  ['li|lb', 'Limburg'],
  ['ems|dld|duitsland', GERMANY],
  ['leek|marum|grootegast|zuidhorn', 'Westerkwartier'],
  ['bedum|de marne|eemsmond|winsum', 'Het Hogeland'],
  ['hoogezand-sappemeer|slochteren|menterw|menterwolde', 'Midden-Groningen'],
  ['appingedam|delfzijl|loppersum', 'Eemsdelta'],
  ['reiderland|scheemda', 'Oldambt'],
  ['bellingwedde|vlagtwedde', 'Westerwolde'],
  ['zuidwolde', 'De Wolden'],
  ['lingewaal', 'West Betuwe'],
  ['rijnwaarden', 'Zevenaar'],
];

/** Other spellings of places in the province. */
export const PLACE_ALIASES: Record<string, string[]> = {
  "'t Waar": ['Het Waar'],
  "'t Zandt": ['Het Zandt'],
  'Bad Nieuweschans': ['Nieuweschans'],
  Groningen: ['GRONGN', 'Dorkwerd', 'Engelbert', 'Hoogkerk', 'Middelbert'],
  'Nieuw Beerta': ['Nw Beerta'],
  'Nieuw Scheemda': ['Nw Scheemda'],
  'Nieuwe Pekela': ['Nw Pekela', 'Nwe Pekela'],
  'Sint Annen': ['St Annen'],
};

/** The keys of place names that are also ordinary Dutch in a sentence. */
export const ORDINARY_WORD_PLACES = createWordSet(`
  leek opende twaar hetwaar tenpost een best echt heel hem huizen buren leer
  neer veen hoeven handel horst rijen america nederland zeeland`);
