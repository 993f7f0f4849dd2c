import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { ProgressBar } from '@/src/components/common/ProgressBar';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import type { WalkthroughStep } from '@/src/data/walkthrough';
import { CablingDiagram } from './CablingDiagram';
import { FigureText } from './FigureText';
import { MessageAnatomy } from './MessageAnatomy';
import { SynthDrawing } from './SynthDrawing';

export function StepDrawing({ stepId }: { stepId: WalkthroughStep['id'] }): ReactElement {
  switch (stepId) {
    case 'connect':
      return <CablingDiagram />;
    case 'prepare':
      return <SynthDrawing whiteKeyCount={22} displayLines={['SYSEX.........ON', 'MIDI CHANNEL...1']} />;
    case 'listen':
      return (
        <Card title="Sources" accessory="Listening">
          <Row icon="checkboxOn" title="USB MIDI">
            <StatusLabel icon="dot" tone="success" label="Notes" />
          </Row>
        </Card>
      );
    case 'dump':
      return (
        <>
          <MessageAnatomy />
          <ProgressBar label="Example of a dump in progress" fraction={0.75} />
          <FigureText variant="monoDetail">3,078 of 4,104 bytes</FigureText>
        </>
      );
    case 'save':
      return (
        <Card>
          <Row icon="success" title="DX7 bank">
            <StatusLabel tone="success" label="Checksum OK" />
          </Row>
          <Row icon="circle" tone="secondary" title="DX7 bank">
            <StatusLabel tone="warning" label="Partial: timed out" />
          </Row>
        </Card>
      );
  }
}
