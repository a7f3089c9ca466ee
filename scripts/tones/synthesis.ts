export const SAMPLE_RATE_HZ = 22_050;

/** Long enough to remove the click at the edge of a signal. */
const FADE_SEC = 0.006;
/** -1 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 0.89;

/** Mono samples at `SAMPLE_RATE_HZ`. */
export type Signal = Float64Array;

export interface Clip {
  startSec: number;
  signal: Signal;
}

/** One vibration mode of a struck object. */
export interface Mode {
  frequencyRatio: number;
  amplitude: number;
  decaySec: number;
}

interface OscillatorOptions {
  durationSec: number;
  /** The amplitude of each harmonic, starting at the fundamental. */
  harmonics: number[];
  getFrequencyHz: (timeSec: number) => number;
  getGain?: (timeSec: number) => number;
}

function countSamples(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

/** Calls `getSample` in time order, and fades both ends. */
function renderSignal(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Signal {
  return new Float64Array(countSamples(durationSec)).map((_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const edgeDistanceSec = Math.min(timeSec, durationSec - timeSec);
    return getSample(timeSec) * Math.min(1, edgeDistanceSec / FADE_SEC);
  });
}

export function renderOscillator({
  durationSec,
  harmonics,
  getFrequencyHz,
  getGain = () => 1,
}: OscillatorOptions): Signal {
  let phase = 0;
  return renderSignal(durationSec, timeSec => {
    phase += (2 * Math.PI * getFrequencyHz(timeSec)) / SAMPLE_RATE_HZ;
    const sample = harmonics.reduce(
      (sum, amplitude, index) =>
        sum + amplitude * Math.sin((index + 1) * phase),
      0,
    );
    return sample * getGain(timeSec);
  });
}

/** Renders one strike on a gong or bell as a sum of decaying sines. */
export function renderStrike(
  frequencyHz: number,
  modes: Mode[],
  durationSec: number,
): Signal {
  return renderSignal(durationSec, timeSec =>
    modes.reduce((sum, { frequencyRatio, amplitude, decaySec }) => {
      const phase = 2 * Math.PI * frequencyHz * frequencyRatio * timeSec;
      return sum + amplitude * Math.exp(-timeSec / decaySec) * Math.sin(phase);
    }, 0),
  );
}

export function mixClips(clips: Clip[]): Signal {
  const endIndexes = clips.map(
    ({ startSec, signal }) => countSamples(startSec) + signal.length,
  );
  const mix = new Float64Array(Math.max(...endIndexes));
  for (const { startSec, signal } of clips) {
    const offset = countSamples(startSec);
    signal.forEach((sample, index) => {
      mix[offset + index] = (mix[offset + index] ?? 0) + sample;
    });
  }
  return mix;
}

export function repeatSignal(
  signal: Signal,
  repeatCount: number,
  periodSec: number,
): Signal {
  return mixClips(
    Array.from({ length: repeatCount }, (_, index) => ({
      startSec: index * periodSec,
      signal,
    })),
  );
}

export function normalizeSignal(signal: Signal): Signal {
  const peak = signal.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return signal.map(sample => (sample / peak) * PEAK_AMPLITUDE);
}

/** Soft-clips like an overdriven loudspeaker. A higher `drive` is louder. */
export function saturateSignal(signal: Signal, drive: number): Signal {
  return normalizeSignal(signal).map(sample => Math.tanh(sample * drive));
}
