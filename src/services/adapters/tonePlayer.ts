import { getToneFileName, type Tone } from '@torenwacht/common/tones';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { TonePlayer } from '../deviceCapabilities';

function loadSound(tone: Tone): Promise<Sound> {
  const fileName = getToneFileName(tone);
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, error => {
      if (error) {
        reject(new Error(`Cannot load ${fileName}: ${JSON.stringify(error)}`));
      } else {
        resolve(sound);
      }
    });
  });
}

/** Resolves when `sound` ends or `signal` aborts. */
function playSound(sound: Sound, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    signal.addEventListener('abort', () => resolve());
    sound.play(() => resolve());
  });
}

export function createTonePlayer(): TonePlayer {
  let abortController: AbortController | null = null;

  function stopTone(): void {
    abortController?.abort();
  }

  async function playTone(tone: Tone): Promise<void> {
    stopTone();
    abortController = new AbortController();
    const { signal } = abortController;

    // iOS needs this category to play while the ringer is muted. On Android
    // the call would take the audio focus, which ends the user's music.
    if (Platform.OS === 'ios') {
      Sound.setCategory('Playback');
    }
    const sound = await loadSound(tone);
    if (!signal.aborted) {
      await playSound(sound, signal);
    }
    // Releasing also stops playback.
    sound.release();
  }

  return { playTone, stopTone };
}
