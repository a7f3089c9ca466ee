import { useFocusEffect } from '@react-navigation/native';
import type { Tone } from '@torenwacht/common/tones';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { displayError } from '../stores/toastStore';
import { useServices } from './useServices';

interface TonePreview {
  playingTone: Tone | null;
  /** Plays `tone`, or stops it if it is playing. */
  togglePreview: (tone: Tone) => Promise<void>;
}

/** The preview stops when the screen loses focus. */
export function useTonePreview(): TonePreview {
  const { t } = useTranslation();
  const { tonePlayer } = useServices();
  const [playingTone, setPlayingTone] = useState<Tone | null>(null);

  useFocusEffect(useCallback(() => () => tonePlayer.stopTone(), [tonePlayer]));

  async function togglePreview(tone: Tone): Promise<void> {
    if (tone === playingTone) {
      tonePlayer.stopTone();
      return;
    }
    setPlayingTone(tone);
    await tonePlayer
      .playTone(tone)
      .catch(() => displayError(t('settings.toneFailed')));
    setPlayingTone(currentTone => (currentTone === tone ? null : currentTone));
  }

  return { playingTone, togglePreview };
}
