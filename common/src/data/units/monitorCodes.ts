import type { UnitGroup } from './unitGroup';

/** Codes that copy Groningen's messages to listeners and call no unit. */
export const PROVINCIAL_MONITOR_GROUPS: UnitGroup[] = [
  {
    station: 'Regio Groningen',
    service: 'fire',
    units: {
      'Monitorcode brandweer': '0401998',
      'Persalarm brandweer': '0431112',
      'Informatiecode provincie': '0401351',
      'Informatiecode gemeente Groningen': '0401205',
      'Informatiecode Noord-Midden': '0400491',
      'Informatiecode Noordwest': '0401571',
      'Informatiecode zeehavens': '0400756',
      'Informatiecode opschaling': '0400265 0400631 0400711 0401091',
      'Informatiecode officieren': '0400115 0400116 0400117 0400118',
    },
  },
  {
    station: 'Regio Groningen',
    service: 'police',
    units: { 'Persalarm politie': '0430112' },
  },
];

/** The control room's codes, which also carry Fryslân's and Drenthe's messages. */
export const CONTROL_ROOM_GROUPS: UnitGroup[] = [
  {
    station: 'Meldkamer Noord-Nederland',
    service: 'fire',
    units: {
      'Stichting Salvage': '0400032',
      Centralist: '0400099 0400108 0400110',
      Systeembeheer: '0400056 0400063 0400065 0400100 0400101 0400109',
      'Informatiecode andere meldkamers':
        '0400070 0400071 0400072 0400074 0400076',
      'Proefalarm brandweer': '0401999',
    },
  },
  {
    station: 'Meldkamer Noord-Nederland',
    service: 'ambulance',
    units: {
      'Monitorcode ambulance': '0402198',
      'Informatiecode GRIP': '0420506',
      'Proefalarm ambulance': '0402199 0420000',
    },
  },
  {
    station: 'Kustwachtcentrum',
    service: 'unknown',
    units: { 'Monitorcode Kustwacht': '0400209' },
  },
];
