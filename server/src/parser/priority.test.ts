import { findPriorityCode } from './priority';
import { splitTokens } from './tokens';

describe('findPriorityCode', () => {
  it.each([
    ['A0', 1],
    ['A1', 1],
    ['P 1', 1],
    ['p1', 1],
    ['PRIO 1:', 1],
    ['A2', 2],
    ['P 2', 2],
    ['B', 3],
    ['B1', 3],
    ['B2', 3],
    ['P 3', 3],
    ['P 5', 3],
    ['Ongeval/Wegvervoer/Letsel prio 2', 2],
    ['Tweede alarmering: A1', 1],
    ['(DIA: ja) A2', 2],
    ['k4 P 1 BNN-01', 1],
  ])('maps %s to priority %d', (code, priority) => {
    expect(
      findPriorityCode(splitTokens(`${code} Hereweg Groningen`))?.value
        .priority,
    ).toBe(priority);
  });

  it.each([
    'Aanrijding A1 Re 12,3',
    'Liftopsluiting parkeergarage P2',
    'A12 Li afgesloten',
    'SPOED AMBU',
  ])('finds no priority in "%s"', text => {
    expect(findPriorityCode(splitTokens(text))).toBeUndefined();
  });
});
