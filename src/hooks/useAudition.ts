import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { memoizePerServices, useServices } from '@/src/context/services';
import { getTransferRunner } from '@/src/context/transfer';
import { createAudition, type Audition } from '@/src/transfer/audition';

const getAudition = memoizePerServices((services) => {
  const { midi, clock, lifecycle } = services;
  return createAudition({
    transport: midi,
    clock,
    lifecycle,
    isTransferRunning: getTransferRunner(services).isRunning,
  });
});

/** Releases sounding notes when the calling screen loses focus or unmounts. */
export function useAudition(): Audition {
  const audition = getAudition(useServices());
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? audition.releaseNotes : undefined), [audition, isFocused]);
  return audition;
}
