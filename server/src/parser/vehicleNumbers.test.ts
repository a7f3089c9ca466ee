import { parseLayout } from './messageLayout';
import { parseVehicleNumbers } from './vehicleNumbers';

describe('parseVehicleNumbers', () => {
  it.each([
    [
      'reads numbers in order',
      'P 1 BR bos Leek 013493 038231',
      ['01-3493', '03-8231'],
    ],
    ['reads a number with a dash', 'P 1 BR bos Leek 01-1031', ['01-1031']],
    [
      'lists a repeated number once',
      'P 1 BR bos Leek 011031 01-1031',
      ['01-1031'],
    ],
    ['ignores stray characters', 'P 1 BR bos Leek 011031k4', ['01-1031']],
    ['ignores an alarm connection', 'P 1 OMS Leek 01-18-495', []],
    ['ignores a ride number', 'A2 Leek 224141', []],
    ['ignores a case number', 'Prio 1 Letsel Leek ICnum 743052', []],
    ['reads a helicopter', 'A1 13991 Lijnbaan Leek 17992', ['13-991']],
    ['reads an ambulance', 'A1 Ambu 01161 Leek Rit 01162', ['01-161']],
  ])('%s', (_description, text, vehicleNumbers) => {
    expect(parseVehicleNumbers(parseLayout(text))).toEqual(vehicleNumbers);
  });
});
