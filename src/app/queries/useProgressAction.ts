import { useState } from 'react';

import { type ProgressListener, reportProgress } from '../../entities/progress';
import { useAction } from './useAction';

export type ProgressAction = {
  runTask: (task: (onProgress: ProgressListener) => Promise<unknown>) => Promise<boolean>;
  /** Null while idle. */
  progress: number | null;
  errorMessage: string | null;
};

/** A `useAction` for long work. The progress is drawn before `task` starts. */
export const useProgressAction = (failureMessage: string): ProgressAction => {
  const action = useAction(failureMessage);
  const [progress, setProgress] = useState<number | null>(null);

  const runTask: ProgressAction['runTask'] = async (task) => {
    await reportProgress(setProgress, 0);
    const hasSucceeded = await action.runTask(() => task(setProgress));
    setProgress(null);
    return hasSucceeded;
  };

  return { runTask, progress, errorMessage: progress === null ? action.errorMessage : null };
};
