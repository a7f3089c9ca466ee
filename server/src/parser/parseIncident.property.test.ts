import { incidentSchema } from '@torenwacht/common/incident';
import fc from 'fast-check';
import * as v from 'valibot';
import { SAMPLE_HISTORY } from '../../../dev/samples/sampleMessages';
import { parseText } from '../../test/parseText';
import { MAX_LINE_LENGTH } from '../ingest/pagerMessage';

const PARAMETERS = { seed: 2000, numRuns: 1000 };
const ENGINE_CAPCODE = '0400272';

const samples = fc.constantFrom(...SAMPLE_HISTORY);
const shuffledWords = fc
  .array(
    fc.constantFrom(...SAMPLE_HISTORY.flatMap(({ text }) => text.split(' '))),
    { maxLength: 15 },
  )
  .map(words => words.join(' '));
const corruptedTexts = fc
  .tuple(samples, fc.nat(100), fc.nat(20), fc.string({ maxLength: 3 }))
  .map(
    ([{ text }, offset, deleteCount, insertion]) =>
      text.slice(0, offset) + insertion + text.slice(offset + deleteCount),
  );
const unicodeTexts = fc.string({
  unit: 'binary',
  maxLength: MAX_LINE_LENGTH,
  size: 'medium',
});

describe('parseIncident', () => {
  it.each([
    ['arbitrary Unicode', unicodeTexts],
    ['shuffled message words', shuffledWords],
    ['corrupted messages', corruptedTexts],
  ])(
    'returns a valid incident with a headline for %s',
    (_description, texts) => {
      fc.assert(
        fc.property(texts, text => {
          fc.pre(/[^\s\p{Cc}]/u.test(text));

          const incident = v.parse(
            incidentSchema,
            parseText(text, [ENGINE_CAPCODE]),
          );

          expect(incident.readableText).not.toBe('');
        }),
        PARAMETERS,
      );
    },
  );

  it('gives a pin only with a place and a precision', () => {
    fc.assert(
      fc.property(fc.oneof(shuffledWords, corruptedTexts), text => {
        const incident = parseText(text, [ENGINE_CAPCODE]);
        fc.pre(incident !== null && incident.lat !== null);

        expect(incident).toMatchObject({
          place: expect.any(String),
          lon: expect.any(Number),
          locationPrecision: expect.any(String),
        });
      }),
      PARAMETERS,
    );
  });

  it('reads the same event in any letter case', () => {
    fc.assert(
      fc.property(
        samples.chain(sample =>
          fc.tuple(fc.constant(sample), fc.mixedCase(fc.constant(sample.text))),
        ),
        ([{ text, capcodes }, variant]) => {
          const {
            service,
            priority,
            incidentType,
            messageType,
            place,
            street,
            lat,
          } = parseText(text, capcodes)!;

          expect(parseText(variant, capcodes)).toMatchObject({
            service,
            priority,
            incidentType,
            messageType,
            place,
            street,
            lat,
          });
        },
      ),
      PARAMETERS,
    );
  });
});
