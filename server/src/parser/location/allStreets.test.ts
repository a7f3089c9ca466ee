import { getPlaceName } from '@torenwacht/common/places';
import { parseText } from '../../../test/parseText';
import { readGazetteerFile } from './gazetteerFile';

const MIN_ACCURACY = 0.995;

const rows = readGazetteerFile<'street' | 'place' | 'municipality'>(
  'streets.csv',
);

/** Pagers carry ASCII only. */
function removeDiacritics(text: string) {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

it.each([
  ['fire', 'P 1 BNN-01 BR woning {street} {place} 011831'],
  ['police', 'Ongeval/Wegvervoer/Letsel prio 1 {place} {street}'],
])('reads at least 99.5%% of all streets in the %s form', (_form, template) => {
  const correctRows = rows.filter(({ street, place, municipality }) => {
    const text = template.replace('{street}', street).replace('{place}', place);
    const incident = parseText(removeDiacritics(text));
    return (
      incident?.place === getPlaceName(place, municipality) &&
      incident.street === street
    );
  });

  expect(correctRows.length / rows.length).toBeGreaterThanOrEqual(MIN_ACCURACY);
});
