import type { UnitGroup } from './unitGroup';

export const HELICOPTER_GROUPS: UnitGroup[] = [
  {
    station: 'Amsterdam',
    service: 'ambulance',
    units: { 'Traumahelikopter Lifeliner 1': '13-991=0120901' },
  },
  {
    station: 'Rotterdam',
    service: 'ambulance',
    units: { 'Traumahelikopter Lifeliner 2': '17-992=1420059' },
  },
  {
    station: 'Volkel',
    service: 'ambulance',
    units: { 'Traumahelikopter Lifeliner 3': '08-993=0923993' },
  },
];

/** German brigades that assist along the border. */
export const GERMAN_GROUPS: UnitGroup[] = [
  {
    station: 'Duitsland',
    service: 'fire',
    units: {
      'Tankautospuit Rütenbrock': '49-3434=0401402',
      'Brandweer Rütenbrock': '0400191',
      'Brandweer Heede': '0400190',
      'Brandweer Rhede': '0400192',
      'Brandweer Bunde': '0400199',
    },
  },
];
