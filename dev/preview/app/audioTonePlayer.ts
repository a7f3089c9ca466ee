import { getToneFileName } from '@torenwacht/common/tones';
import type { TonePlayer } from '../../../src/services/deviceCapabilities';
import { reportDeviceCall } from './reportDeviceCall';

export function createAudioTonePlayer(): TonePlayer {
  let currentAudio: HTMLAudioElement | undefined;

  return {
    playTone(tone) {
      currentAudio?.pause();
      const audio = new Audio(`/assets/sounds/${getToneFileName(tone)}`);
      currentAudio = audio;
      reportDeviceCall(`Tone: ${tone}`);
      return new Promise((resolve, reject) => {
        // The pause event also fires at the end of the file.
        audio.addEventListener('pause', () => resolve());
        audio.play().catch(reject);
      });
    },
    stopTone() {
      currentAudio?.pause();
    },
  };
}
