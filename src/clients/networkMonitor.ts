export type NetworkMonitor = {
  /** True only if the device is known to have no connection. An unknown state is false. */
  isOffline: () => Promise<boolean>;
};
