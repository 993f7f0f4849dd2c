import { useState } from 'react';
import { useServices } from '@/src/context/services';
import { createPipelineInput } from '@/src/data/samples/samples';
import { announceMessage } from '@/src/services/announce';
import { playHaptic } from '@/src/services/haptics';
import { runPipelineCheck, type PipelineReport } from '@/src/transfer/checks/pipelineCheck';

interface PipelineCheck {
  /** Null before the first run. */
  report: PipelineReport | null;
  startCheck(): Promise<void>;
}

export function usePipelineCheck(): PipelineCheck {
  const { clock, crypto, lifecycle } = useServices();
  const [report, setReport] = useState<PipelineReport | null>(null);
  return {
    report,
    async startCheck() {
      const result = await runPipelineCheck(createPipelineInput(), { clock, crypto, lifecycle }, setReport);
      setReport(result);
      playHaptic(result.status === 'passed' ? 'success' : 'failure');
      announceMessage(`The check ${result.status}.`);
    },
  };
}
