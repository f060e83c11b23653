import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { isBackAction } from '../navigation/routes';
import { DiscardSheet } from './sheets/DiscardSheet';

/** Asks before Back discards changes. After saving, leave with `popTo` or `replace`, which it lets through. */
export const UnsavedChangesGuard = ({ hasChanges }: { hasChanges: boolean }): ReactNode => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isBackAction(action)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet onDiscard={() => navigation.dispatch(blockedAction)} onKeepEditing={() => setBlockedAction(null)} />
  );
};
