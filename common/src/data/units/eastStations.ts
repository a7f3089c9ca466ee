import type { StationTable } from './unitGroup';

export const OLDAMBT_STATIONS: StationTable = {
  'Bad Nieuweschans': {
    Tankautospuit: '01-2935=0401241',
    Personeelsbus: '01-2905',
    Kazernealarm: '0401268',
    Kazernetechniek: '0401269',
    Ploegchef: '0401240',
    Bevelvoerder: '0401251',
    Blusploeg: '0401261',
  },
  Finsterwolde: {
    Tankautospuit: '01-2934=0401211',
    Oppervlaktereddingsteam: '01-2911=0401232',
    Brandweerboot: '01-2914=0401347',
    Materiaalwagen: '01-2904',
    Kazernealarm: '0401231 0401238',
    Kazernetechniek: '0401239',
    Ploegchef: '0401221',
  },
  Scheemda: {
    Tankautospuit: '01-2933=0401281',
    Personeelsbus: '01-2903',
    Kazernealarm: '0401301 0401308',
    Kazernetechniek: '0401309',
    Ploegchef: '0401280',
    Dagploeg: '0401307',
  },
  Winschoten: {
    Tankautospuit: '01-2931=0401321 01-2932=0401322',
    Hoogwerker: '01-2950=0401324',
    Haakarmvoertuig: '01-2982=0400292',
    Watertankcontainer: '01-2966',
    Schuimbluscontainer: '01-2969',
    Personeelsbus: '01-2901',
    Dienstauto: '01-2900 01-2907 01-2908',
    Kazernealarm: '0401348',
    Kazernetechniek: '0401349',
    Ploegchef: '0401317 0401319',
    Blusploeg: '0401311 0401313',
    Chauffeurs: '0401336 0401338',
    'Bemanning hoogwerker': '0401326 0401328',
    Meetploeg: '0401330',
    Jeugdbrandweer: '0401312',
  },
};

export const PEKELA_STATIONS: StationTable = {
  'Nieuwe Pekela': {
    Tankautospuit: '01-2431=0401101',
    Hulpverleningsvoertuig: '01-2471 01-2472=0401173',
    Personeelsbus: '01-2401',
    Kazernealarm: '0401121 0401128',
    Kazernetechniek: '0401129',
    Ploegchef: '0401100',
    Dagploeg: '0401127',
    'Bemanning hulpverleningsvoertuig': '0401103',
  },
  'Oude Pekela': {
    Tankautospuit: '01-2432=0401131',
    Veetakel: '01-2476',
    Materiaalwagen: '01-2402',
    Kazernealarm: '0401151',
    Kazernetechniek: '0401159',
    Ploegchef: '0401130',
    'Bemanning hulpverleningsvoertuig': '0401153',
  },
};

export const STADSKANAAL_STATIONS: StationTable = {
  Stadskanaal: {
    Tankautospuit: '01-2631=0401361 01-2632=0401364 01-2633=0401362',
    Hoogwerker: '01-2650=0401365',
    Materiaalwagen: '01-2602',
    Personeelsbus: '01-2603',
    Dienstauto: '01-2600 01-2601',
    Kazernealarm: '0401388',
    Kazernetechniek: '0401389',
    Ploegchef: '0401360',
    Blusploeg: '0401381 0401382 0401383 0401384 0401385 0401386',
    Dagploeg: '0401369',
    Chauffeurs: '0401368',
    'Bemanning hoogwerker': '0401374 0401376 0401377 0401378 0401379 0401380',
    Informatiecode: '0401370',
  },
};

export const VEENDAM_STATIONS: StationTable = {
  Veendam: {
    Tankautospuit: '01-2531=0401172 01-2532=0401171',
    Hoogwerker: '01-2550=0401174',
    Brandweerboot: '01-2516',
    Haakarmvoertuig: '01-2582=0401175',
    Hulpverleningscontainer: '01-2577',
    Slangencontainer: '01-2561',
    Dompelpomp: '01-2562',
    'Logistiek voertuig': '01-2587',
    Materiaalwagen: '01-2503',
    Dienstauto: '01-2501',
    Kazernealarm: '0401198',
    Kazernetechniek: '0401199',
    Ploegchef: '0401167 0401177',
    Blusploeg: '0401191 0401192',
    'Bemanning hoogwerker': '0401189 0401190',
    'Bemanning haakarmvoertuig': '0401187 0401188',
    'Logistieke ploeg': '0401181 0401182',
    Meetploeg: '0401180',
  },
};

export const WESTERWOLDE_STATIONS: StationTable = {
  Bellingwolde: {
    Tankautospuit: '01-2831=0401023',
    Personeelsbus: '01-2801',
    Kazernealarm: '0401048',
    Kazernetechniek: '0401049',
    Ploegchef: '0401020',
  },
  'Ter Apel': {
    Tankautospuit: '01-2732=0401401',
    Materiaalwagen: '01-2702',
    Kazernealarm: '0401428',
    Kazernetechniek: '0401429',
    Ploegchef: '0401400',
    Meetploeg: '0401410',
  },
  Vlagtwedde: {
    Tankautospuit: '01-2731=0401431',
    Lichtmast: '01-2788',
    Materiaalwagen: '01-2701',
    Kazernealarm: '0401458',
    Kazernetechniek: '0401459',
    Ploegchef: '0401430',
    Dagploeg: '0401457',
    Chauffeurs: '0401456',
    Meetploeg: '0401440',
  },
};
