import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Screen } from '@/src/components/common/Screen';
import { AlgorithmCard } from '@/src/components/patch/AlgorithmCard';
import { EnvelopesCard } from '@/src/components/patch/EnvelopesCard';
import { PatchFactsCard } from '@/src/components/patch/PatchFactsCard';
import { formatPatchTitle } from '@/src/components/patch/patchLabels';
import { useOpenReview } from '@/src/context/transfer';
import { buildSampleRequest, type Sample } from '@/src/data/samples/samples';
import { readFmVoice } from '@/src/sysex/fm/fmVoice';
import type { Inspection } from '@/src/sysex/inspection/inspection';
import { convertToEditBuffer } from '@/src/sysex/patches/patchOperations';

interface SamplePatchScreenProps {
  sample: Sample;
  inspection: Inspection;
  patchIndex: number;
}

export function SamplePatchScreen({ sample, inspection, patchIndex }: SamplePatchScreenProps): ReactElement {
  const openReview = useOpenReview();
  const patch = inspection.patches[patchIndex];
  const voice = readFmVoice(inspection, patchIndex);
  const reviewPatch = (): void =>
    openReview(buildSampleRequest(patch.name ?? sample.name, convertToEditBuffer(inspection, patchIndex)));
  return (
    <Screen
      title={formatPatchTitle(patch.slotLabel, patch.name)}
      footer={<Button grow variant="primary" label="Try on instrument…" onPress={reviewPatch} />}
    >
      {voice?.algorithm && <AlgorithmCard algorithm={voice.algorithm} />}
      {voice && <EnvelopesCard operators={voice.operators} />}
      <PatchFactsCard inspection={inspection} patch={patch} />
    </Screen>
  );
}
