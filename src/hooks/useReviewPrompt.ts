import { useEffect } from 'react';
import {
  recordReviewRequest,
  selectIsReviewDue,
  useCounterStore,
} from '../stores/counterStore';
import { useServices } from './useServices';

/** Calls the system's review prompt once, when it is due. */
export function useReviewPrompt(): void {
  const { reviewPrompt } = useServices();
  const isReviewDue = useCounterStore(selectIsReviewDue);

  useEffect(() => {
    if (isReviewDue) {
      recordReviewRequest();
      reviewPrompt.requestReview().catch(() => {
        // The user did not ask for the prompt, so its absence needs no message.
      });
    }
  }, [isReviewDue, reviewPrompt]);
}
