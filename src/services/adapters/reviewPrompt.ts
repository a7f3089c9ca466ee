import InAppReview from 'react-native-in-app-review';
import type { ReviewPrompt } from '../deviceCapabilities';

export const reviewPrompt: ReviewPrompt = {
  async requestReview() {
    if (InAppReview.isAvailable()) {
      await InAppReview.RequestInAppReview();
    }
  },
};
