import { createUnitIndex } from '@torenwacht/common/units';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { buildUnit } from '../../dev/fixtures/buildUnit';
import { listDistinctUnits } from './listDistinctUnits';

const unitIndex = createUnitIndex([
  buildUnit({ capcode: '0400001', vehicleNumber: '01-0001' }),
  buildUnit({ capcode: '0400002', vehicleNumber: '01-0002' }),
]);

it.each([
  ['folds capcodes that read the same', ['0400001', '0400002'], [], 1],
  ['keeps vehicles that read the same', [], ['01-0001', '01-0002'], 2],
  ['keeps every unknown capcode', ['0409998', '0409999'], [], 2],
])('%s', (_name, capcodes, vehicleNumbers, expectedCount) => {
  const incident = buildIncident({ capcodes, vehicleNumbers });

  expect(listDistinctUnits(incident, unitIndex)).toHaveLength(expectedCount);
});

it('lists unknown codes after the known units', () => {
  const incident = buildIncident({ vehicleNumbers: ['03-9999', '01-0001'] });

  const codes = listDistinctUnits(incident, unitIndex).map(({ code }) => code);

  expect(codes).toEqual(['01-0001', '03-9999']);
});
