import HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics } from '../../clients/haptics';

export const createHaptics = (): Haptics => ({
  // Without this option, Android gives no pulse in silent mode, which is usual during a lecture.
  triggerPulse: () => HapticFeedback.trigger('impactLight', { ignoreAndroidSystemSettings: true }),
});
