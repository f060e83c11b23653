/** Receives the completed fraction of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export const waitMilliseconds = (durationMs: number): Promise<void> =>
  new Promise((resolve) => {
    setTimeout(resolve, durationMs);
  });

/** Waits for a timer, so that the progress is drawn. Awaiting JSZip or a resolved promise never yields to rendering. */
export const reportProgress = (onProgress: ProgressListener, fraction: number): Promise<void> => {
  onProgress(fraction);
  return waitMilliseconds(0);
};
