import * as v from 'valibot';

/**
 * Creates an array schema that drops invalid items, so that one bad record
 * does not cost the others. An array of only invalid items is invalid.
 */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.mapItems(item => v.safeParse(itemSchema, item)),
    v.check(
      results => results.length === 0 || results.some(({ success }) => success),
      'must contain at least one valid item',
    ),
    v.transform(results =>
      results.flatMap(result => (result.success ? [result.output] : [])),
    ),
  );
}
