import type { Tone } from '@torenwacht/common/tones';
import {
  mixClips,
  normalizeSignal,
  renderOscillator,
  renderStrike,
  repeatSignal,
  saturateSignal,
  type Mode,
  type Signal,
} from './synthesis';

const GONG_MODES: Mode[] = [
  { frequencyRatio: 1, amplitude: 1, decaySec: 0.55 },
  { frequencyRatio: 2.005, amplitude: 0.5, decaySec: 0.4 },
  { frequencyRatio: 2.76, amplitude: 0.3, decaySec: 0.2 },
  { frequencyRatio: 5.4, amplitude: 0.15, decaySec: 0.06 },
];

const BELL_MODES: Mode[] = [
  { frequencyRatio: 1, amplitude: 0.5, decaySec: 0.16 },
  { frequencyRatio: 2.32, amplitude: 1, decaySec: 0.07 },
  { frequencyRatio: 3.86, amplitude: 0.7, decaySec: 0.035 },
  { frequencyRatio: 5.62, amplitude: 0.5, decaySec: 0.015 },
];

/** E5, G#5 and B5. */
const GONG_FREQUENCIES_HZ = [659.3, 830.6, 987.8];

/** The rising gong of a fire station's loudspeakers, then its electric bell. */
function renderStationAlarm(): Signal {
  const gong = mixClips(
    GONG_FREQUENCIES_HZ.map((frequencyHz, index) => ({
      startSec: index * 0.42,
      signal: renderStrike(frequencyHz, GONG_MODES, 3.5),
    })),
  );
  const bellStrike = renderStrike(1000, BELL_MODES, 0.9);
  const bellRing = repeatSignal(bellStrike, 22, 0.05);
  const bell = repeatSignal(bellRing, 2, 1.5);
  const alarm = mixClips([
    { startSec: 0, signal: normalizeSignal(gong) },
    { startSec: 1.7, signal: normalizeSignal(bell) },
  ]);
  return saturateSignal(alarm, 2.2);
}

/** The Dutch slow whoop: 500 to 1200 Hz in 3.5 s, then 0.5 s of silence. */
function renderFireAlarm(): Signal {
  const sweepSec = 3.5;
  const sweep = renderOscillator({
    durationSec: sweepSec,
    harmonics: [1, 0.2, 0.55, 0.1, 0.3, 0.05, 0.15],
    getFrequencyHz: timeSec => 500 + (700 * timeSec) / sweepSec,
  });
  return repeatSignal(sweep, 2, sweepSec + 0.5);
}

/** A wailing siren with two rotors, a minor third apart. */
function renderGeneralAlarm(): Signal {
  const durationSec = 5.5;

  /** From 0 to 1: the motor spins up, wails three times and runs down. */
  function getRotorSpeed(timeSec: number): number {
    const spinUp = 1 - Math.exp(-timeSec / 0.18);
    const runDown = 1 - Math.exp(-(durationSec - timeSec) / 0.35);
    const wail = 0.82 - 0.18 * Math.cos((2 * Math.PI * timeSec) / 1.7);
    return spinUp * runDown * wail;
  }

  const siren = mixClips(
    [650, 780].map(maxFrequencyHz => ({
      startSec: 0,
      signal: renderOscillator({
        durationSec,
        harmonics: [1, 0.55, 0.4, 0.2, 0.12, 0.06],
        getFrequencyHz: timeSec =>
          maxFrequencyHz * (0.25 + 0.75 * getRotorSpeed(timeSec)),
        getGain: getRotorSpeed,
      }),
    })),
  );
  return saturateSignal(siren, 1.8);
}

/** A pager's buzzer: four bursts of four beeps. */
function renderPagerAlarm(): Signal {
  const beep = renderOscillator({
    durationSec: 0.085,
    harmonics: [1, 0.12, 0.25],
    getFrequencyHz: () => 2730,
  });
  return repeatSignal(repeatSignal(beep, 4, 0.14), 4, 0.9);
}

const TONE_RENDERERS: Record<Tone, () => Signal> = {
  station: renderStationAlarm,
  fire: renderFireAlarm,
  general: renderGeneralAlarm,
  pager: renderPagerAlarm,
};

export function renderTone(tone: Tone): Signal {
  return normalizeSignal(TONE_RENDERERS[tone]());
}
