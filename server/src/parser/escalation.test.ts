import { parseEscalationLevel, parseGripLevel } from './escalation';
import { splitTokens } from './tokens';

it.each([
  ['(Middel BR) BR woning', 'medium'],
  ['middel hv ongeval', 'medium'],
  ['(Grote BR)', 'large'],
  ['(Groot IBGS)', 'large'],
  ['(Zeer grote BR)', 'veryLarge'],
  ['(Zeer gr. WO)', 'veryLarge'],
  ['(Kleine BR)', null],
  ['BR woning Grote Markt', null],
])('maps "%s" to escalation level %s', (text, level) => {
  expect(parseEscalationLevel(splitTokens(text))).toBe(level);
});

it.each([
  ['(GRIP 1)', 1],
  ['(GRIP: 2)', 2],
  ['grip5', 5],
  ['GRIP 011831', null],
])('maps "%s" to GRIP level %s', (text, level) => {
  expect(parseGripLevel(splitTokens(text))).toBe(level);
});
