import { createContext, useContext } from 'react';

export const LockedContext = createContext(false);

/** While true, `Screen` and `Sheet` render no content but keep their owners' state. */
export const useIsLocked = (): boolean => useContext(LockedContext);
