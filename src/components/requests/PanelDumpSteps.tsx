import type { ReactElement } from 'react';
import type { Instrument } from '@/src/sysex/instruments/instruments';
import { StepsCard } from './StepsCard';

const GENERAL_PANEL_STEPS = [
  'Connect the instrument by USB, or its MIDI OUT to your interface’s MIDI IN.',
  'Start a dump of its memory from the panel. Its manual may call that “bulk dump” or “data transfer”.',
  'In the Monitor, select what arrived and save it as an entry.',
];

/** How to capture an instrument's memory without a request. */
export function PanelDumpSteps({
  instrument: { panelSteps, setupSteps },
}: {
  instrument: Instrument;
}): ReactElement {
  return (
    <>
      <StepsCard title="Set up the instrument" steps={setupSteps} />
      <StepsCard
        title="Dump from the panel"
        steps={panelSteps.length > 0 ? panelSteps : GENERAL_PANEL_STEPS}
      />
    </>
  );
}
