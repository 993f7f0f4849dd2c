import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { CardBody } from '@/src/components/common/Card';
import { formatDateTime } from '@/src/components/common/dates';
import { FactRow } from '@/src/components/common/FactRow';
import { StatusLabel, type StatusLabelProps } from '@/src/components/common/StatusLabel';
import { type FramingProblem, getFramingProblem } from '@/src/sysex/framing/framingProblem';
import type { Termination } from '@/src/sysex/framing/sysexParser';
import { formatHexByte, formatHexBytes } from '@/src/sysex/hex';
import type { InspectedMessage } from '@/src/sysex/inspection/inspection';
import { formatCount, formatInteger, joinDetails } from '@/src/sysex/quantities';
import type { Message } from '@/src/workspace/entities';
import { CHECKSUM_STATUSES, RECOGNITION_LABELS } from './verificationStatus';

export type DisplayedMessage = Pick<Message, 'bytes'> & Partial<Message>;

export const TERMINATION_LABELS: Record<Termination, string> = {
  f7: 'F7',
  'status-interrupt': 'Interrupted by a status byte',
  timeout: 'Timeout',
  file: 'Read from a file',
};

const FRAMING_LABELS: Record<FramingProblem['kind'], string> = {
  'missing-f0': 'F0 is missing',
  'high-data-byte': 'A data byte is above 7F',
  'missing-f7': 'Partial: F7 is missing',
};

function getFramingStatus(bytes: Uint8Array): StatusLabelProps {
  const problem = getFramingProblem(bytes);
  return problem
    ? { tone: 'error', label: FRAMING_LABELS[problem.kind] }
    : { tone: 'success', label: 'Complete, F0 to F7' };
}

function describeLength({ bytes, expectedLengths }: InspectedMessage): string {
  const length = formatCount(bytes.length, 'byte');
  if (expectedLengths.length === 0 || expectedLengths.includes(bytes.length)) return length;
  return `${length}, expected ${expectedLengths.map(formatInteger).join(' or ')}`;
}

interface MessageFactsProps {
  message: InspectedMessage;
  metadata: DisplayedMessage;
}

export function MessageFacts({ message, metadata }: MessageFactsProps): ReactElement {
  const { manufacturerId, manufacturerName, formatByte, deviceChannel, checksum, gap } = message;
  const { source, termination = 'file', capturedAt, sha256 } = metadata;
  return (
    <View>
      <FactRow label="Framing" value={<StatusLabel {...getFramingStatus(message.bytes)} />} />
      <FactRow label="Manufacturer ID" value={joinDetails([manufacturerId ?? 'None', manufacturerName])} />
      <FactRow label="Model" value={message.model ?? 'Unknown'} />
      <FactRow label="Layout" value={RECOGNITION_LABELS[message.recognition]} />
      {formatByte !== null && <FactRow label="Format byte" value={formatHexByte(formatByte)} />}
      {deviceChannel !== null && <FactRow label="Device channel" value={String(deviceChannel)} />}
      <FactRow label="Length" value={describeLength(message)} />
      <FactRow
        label="Checksum layout"
        value={message.checksumLayout ?? (checksum === 'none' ? 'None in this format' : 'Unknown')}
      />
      <FactRow label="Checksum result" value={<StatusLabel {...CHECKSUM_STATUSES[checksum]} />} />
      <FactRow label="When sent" value={message.effect.description} />
      <FactRow label="Gap after it" value={`${gap.ms} ms, ${gap.source}`} />
      {source ? <FactRow label="Source" value={source} /> : null}
      {termination !== 'file' && <FactRow label="Termination" value={TERMINATION_LABELS[termination]} />}
      {capturedAt ? <FactRow label="Captured" value={formatDateTime(capturedAt)} /> : null}
      <FactRow label="Starts with" value={formatHexBytes(message.bytes, 16)} />
      {sha256 ? <FactRow label="SHA-256" value={sha256} /> : null}
      {message.notes.length > 0 && (
        <CardBody>
          {message.notes.map((note) => (
            <AppText key={note} variant="detail">
              {note}
            </AppText>
          ))}
        </CardBody>
      )}
    </View>
  );
}
