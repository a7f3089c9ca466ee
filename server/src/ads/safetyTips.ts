import type { Ad } from '@torenwacht/common/ads';

const TIPS: Omit<Ad, 'advertiser' | 'url'>[] = [
  {
    id: 'tip-smoke-detector',
    icon: 'smokeDetector',
    title: 'Test je rookmelder elke maand',
    body: 'Druk op de testknop tot hij piept. Een rookmelder is verplicht op elke woonverdieping.',
  },
  {
    id: 'tip-chimney',
    icon: 'chimney',
    title: 'Schoorsteen al geveegd?',
    body: 'Laat hem minstens één keer per jaar vegen en stook alleen droog, onbehandeld hout.',
  },
  {
    id: 'tip-pan-fire',
    icon: 'extinguisher',
    title: 'Vlam in de pan? Nooit water',
    body: 'Schuif het deksel van je af op de pan en zet de kookplaat en de afzuigkap uit.',
  },
  {
    id: 'tip-battery',
    icon: 'battery',
    title: 'Laad je fietsaccu overdag op',
    body: 'Gebruik de originele lader, blijf in de buurt en haal de stekker eruit als de accu vol is.',
  },
  {
    id: 'tip-resuscitation',
    icon: 'firstAid',
    title: 'Weet jij waar de AED hangt?',
    body: 'Bij een hartstilstand telt elke minuut. Bel 112, start met reanimeren en laat een AED halen.',
  },
  {
    id: 'tip-emergency-vehicle',
    icon: 'traffic',
    title: 'Sirene achter je? Blijf rustig',
    body: 'Maak ruimte zodra het veilig kan. Rem niet plotseling en houd de vluchtstrook vrij.',
  },
  {
    id: 'tip-emergency-call',
    icon: 'phone',
    title: 'Spoed? Bel direct 112',
    body: 'Zeg waar je bent en welke hulp nodig is. Geen spoed, wel politie? Bel 0900-8844.',
  },
  {
    id: 'tip-sinking-car',
    icon: 'water',
    title: 'Auto te water? Ga er direct uit',
    body: 'Maak je gordel los, open een zijraam en klim naar buiten zolang de auto nog drijft.',
  },
];

/** The creatives that the server offers when ADS_FILE is unset. */
export const SAFETY_TIPS: Ad[] = TIPS.map(tip => ({
  ...tip,
  advertiser: 'Torenwacht',
  url: null,
}));
