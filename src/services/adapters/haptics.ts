import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../deviceCapabilities';

const FEEDBACK_TYPES = {
  heavy: 'impactHeavy',
  light: 'impactLight',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  triggerFeedback(type) {
    trigger(FEEDBACK_TYPES[type]);
  },
};
