import { useState } from 'react';
import type { ProgressListener } from '@/data/dataset';

type Progress = {
  /** Null while no task runs. */
  fraction: number | null;
  runWithProgress(task: (onProgress: ProgressListener) => Promise<void>): Promise<void>;
};

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  return {
    fraction,
    runWithProgress(task) {
      setFraction(0);
      return task(setFraction).finally(() => setFraction(null));
    },
  };
}
