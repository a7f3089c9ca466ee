import { createUnitIndex, decodeUnits } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { parseText } from '../../server/test/parseText';
import { LIVE_SAMPLES, readSampleRows, SAMPLE_HISTORY } from './sampleMessages';

const unitIndex = createUnitIndex(BUNDLED_UNITS);
const localIncidents = [...SAMPLE_HISTORY, ...LIVE_SAMPLES]
  .map(({ text, capcodes }) => parseText(text, capcodes)!)
  .filter(incident => !incident.isOutsideProvince);

describe('sample messages', () => {
  it.each(['history.csv', 'live.csv'].flatMap(readSampleRows))(
    'reads "$text" as intended',
    row => {
      expect(parseText(row.text, row.capcodes.split(' '))).toMatchObject({
        service: row.service,
        messageType: row.messageType,
        readableText: row.readableText,
        place: row.place || null,
        street: row.street || null,
      });
    },
  );

  it('names only streets and road positions that the gazetteer has', () => {
    const unlocatedTexts = localIncidents
      .filter(
        ({ street, locationPrecision }) =>
          street !== null && locationPrecision === 'place',
      )
      .map(({ rawText }) => rawText);

    expect(unlocatedTexts).toEqual([]);
  });

  it('has exactly one code that the unit table lacks', () => {
    const unknownCodes = localIncidents
      .flatMap(incident => decodeUnits(incident, unitIndex))
      .filter(({ unit }) => unit === null)
      .map(({ code }) => code);

    expect(unknownCodes).toEqual(['0409999']);
  });

  it('lists the history oldest first', () => {
    const ages = SAMPLE_HISTORY.map(({ ageMinutes }) => ageMinutes);

    expect(ages).toEqual(ages.toSorted((first, second) => second - first));
  });
});
