import * as ExpoHaptics from 'expo-haptics';
import noop from 'lodash/noop';

import type { HapticEvent, Haptics } from './haptics';

const EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  hold: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  snap: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  playFeedback(event) {
    // The call rejects on devices without a vibration motor, which includes most tablets.
    EFFECTS[event]().catch(noop);
  },
};
