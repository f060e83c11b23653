import type { WriteBatch } from './writeQueue';

/** State that belongs to this device: it is outside the settings store, and backup and restore leave it alone. */
export type DeviceSettingRepository = {
  isLockEnabled: () => Promise<boolean>;
  setLockEnabled: (batch: WriteBatch, isEnabled: boolean) => void;
};
