import { getToneFileName, TONES } from '@torenwacht/common/tones';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { fonts } from '../../src/theme/typography';
import { resolveProjectPath } from '../projectFiles';
import { renderTone } from '../tones/renderTone';

jest.mock('react-native', () => ({ StyleSheet: { create: styles => styles } }));

const SOUND_DIRECTORY = resolveProjectPath('src/assets/sounds');
const FONT_DIRECTORY = resolveProjectPath('src/assets/fonts');
/** iOS plays its default sound in place of a longer one. */
const MAX_TONE_DURATION_SEC = 30;

// Android turns each file in this directory into a resource.
it('keeps only the tones in the sound directory', () => {
  expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual(
    TONES.map(getToneFileName).sort(),
  );
});

describe.each(TONES)('tone %s', tone => {
  const waveFile = new WaveFile(
    readFileSync(path.join(SOUND_DIRECTORY, getToneFileName(tone))),
  );
  const samples = waveFile.getSamples();

  it('is mono 16-bit PCM', () => {
    expect(waveFile.fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
    });
  });

  it('is short enough for iOS', () => {
    expect(samples.length / waveFile.fmt.sampleRate).toBeLessThan(
      MAX_TONE_DURATION_SEC,
    );
  });

  it("equals the generator's output, apart from rounding", () => {
    const maxDifference = renderTone(tone).reduce(
      (max, expected, index) =>
        Math.max(max, Math.abs(expected - samples[index] / 2 ** 15)),
      0,
    );

    expect(maxDifference).toBeLessThan(0.001);
  });
});

// Android finds a font by its file name, and iOS by its PostScript name.
it.each(Object.values(fonts))(
  'has a font file that is named %s inside too',
  fontFamily => {
    const fontFile = readFileSync(
      path.join(FONT_DIRECTORY, `${fontFamily}.ttf`),
    );
    const nameTableEntry = Buffer.from(fontFamily, 'utf16le').swap16();

    expect(fontFile.includes(nameTableEntry)).toBe(true);
  },
);
