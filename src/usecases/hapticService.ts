import type { Dependencies } from './dependencies';

export type HapticService = {
  /** Does nothing while the haptics setting is off. */
  triggerPulse: () => void;
};

export const createHapticService = ({
  haptics,
  settingsService,
}: Dependencies<'haptics' | 'settingsService'>): HapticService => ({
  triggerPulse: () => {
    if (settingsService.getSettings().haptics) haptics.triggerPulse();
  },
});
