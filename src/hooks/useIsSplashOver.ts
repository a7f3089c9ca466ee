import { useEffect, useState } from 'react';
import { usePushTapStore } from '../stores/pushTapStore';

const SPLASH_DURATION_MS = 1300;

/** A tapped push ends the splash early, so that the alarm is not kept waiting. */
export function useIsSplashOver(): boolean {
  const [isOver, setIsOver] = useState(false);
  const hasPendingTap = usePushTapStore(
    state => state.pendingIncidentId !== null,
  );
  if (hasPendingTap && !isOver) {
    setIsOver(true);
  }

  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), SPLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isOver;
}
