/** Synthesizes the alarm tones. Both native builds read the output directory. */
import { getToneFileName, TONES } from '@torenwacht/common/tones';
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { resolveProjectPath } from './projectFiles';
import { renderTone } from './tones/renderTone';
import { SAMPLE_RATE_HZ } from './tones/synthesis';

const OUTPUT_DIRECTORY = 'src/assets/sounds';
const CHANNEL_COUNT = 1;

for (const tone of TONES) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, '64', renderTone(tone));
  waveFile.toBitDepth('16');

  const outputPath = `${OUTPUT_DIRECTORY}/${getToneFileName(tone)}`;
  writeFileSync(resolveProjectPath(outputPath), waveFile.toBuffer());
  console.log(outputPath);
}
