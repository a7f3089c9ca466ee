import type { ClassTable } from './incidentClass';

export const POLICE_CLASSES: ClassTable = {
  animal: [['loslopende dieren', 'Loslopende dieren']],
  other: [
    ['achtervolging', 'Achtervolging'],
    ['afgevallen lading', 'Lading op de weg'],
    ['demonstratie', 'Demonstratie'],
    ['overval', 'Overval'],
    ['schietpartij|schietincident', 'Schietpartij'],
    ['spookrijder', 'Spookrijder'],
    ['steekpartij|steekincident', 'Steekpartij'],
    ['verdachte situatie', 'Verdachte situatie'],
    ['vermissing|vermist persoon', 'Vermissing'],
    [
      'verkeersstremming|wegverkeer verkeersstremming',
      'Weg gestremd',
      [
        ['pechgeval', 'Pechgeval op de weg'],
        ['lading', 'Lading op de weg'],
        ['obstakel', 'Obstakel op de weg'],
      ],
    ],
  ],
};
