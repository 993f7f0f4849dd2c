import { useEffect, useState } from 'react';
import { useServices } from '@/src/context/services';
import { getTransferRunner } from '@/src/context/transfer';
import type { TransferProgress } from '@/src/transfer/runner/TransferRun';

/** Each render can delay a chunk, so the progress updates only a few times per second. */
const POLL_INTERVAL_MS = 200;

const INITIAL_PROGRESS: TransferProgress = {
  phase: 'starting',
  completedStepCount: 0,
  elapsedMs: 0,
  receivedByteCount: 0,
};

export function useTransferProgress(): TransferProgress {
  const runner = getTransferRunner(useServices());
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  useEffect(() => {
    const timer = setInterval(() => {
      const latestProgress = runner.getProgress();
      if (latestProgress) setProgress(latestProgress);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runner]);
  return progress;
}
