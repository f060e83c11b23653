export type Haptics = { triggerPulse: () => void };
