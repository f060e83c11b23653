export type AppLifecycleState = 'active' | 'inactive' | 'background';

export type AppStateMonitor = {
  /** Returns the function that removes `listener`. */
  addListener: (listener: (state: AppLifecycleState) => void) => () => void;
};
