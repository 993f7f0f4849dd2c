import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/common/AppText';
import { Badge } from '@/src/components/common/Badge';
import { formatTimeOfDay } from '@/src/components/common/dates';
import { Icon } from '@/src/components/common/Icon';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { Toggle } from '@/src/components/common/Toggle';
import { TERMINATION_LABELS } from '@/src/components/inspector/MessageFacts';
import type { IncomingMessage } from '@/src/midi/midiInput';
import { describeDumpMessage, getCaptureTitle, type Capture } from '@/src/midi/monitor/captures';
import { countMessageBytes, formatByteCount, formatCount } from '@/src/sysex/quantities';
import { layoutStyles, sizes, spacing } from '@/src/theme/layout';

/** Formats time, source, length and termination: "21:04:12 · reface DX · 241 B · F7". The last two do not wrap. */
export function formatArrival(messages: readonly IncomingMessage[]): string {
  const [{ receivedAt, source }] = messages;
  const termination = messages.find((message) => message.termination !== 'f7')?.termination ?? 'f7';
  const suffix = `${formatByteCount(countMessageBytes(messages))} · ${TERMINATION_LABELS[termination]}`;
  return [formatTimeOfDay(receivedAt), source.label, suffix.replace(/ /g, '\u00a0')].join(' · ');
}

interface CaptureRowProps {
  capture: Capture;
  isSelected: boolean;
  isExpanded: boolean;
  onToggleSelected(): void;
  onToggleExpanded(): void;
}

export function CaptureRow({
  capture,
  isSelected,
  isExpanded,
  onToggleSelected,
  onToggleExpanded,
}: CaptureRowProps): ReactElement {
  const { id, messages, model, manufacturerName, problem, isJoined, isSaved } = capture;
  const title = getCaptureTitle(capture);
  return (
    <View testID="capture-row" style={styles.captureRow}>
      <Toggle
        role="checkbox"
        checked={isSelected}
        accessibilityLabel={`Select ${title}`}
        onPress={onToggleSelected}
        style={styles.checkbox}
      >
        <Icon name={isSelected ? 'success' : 'circle'} tone={isSelected ? 'accent' : 'secondary'} size={24} />
      </Toggle>
      <View style={layoutStyles.grow}>
        <Row
          title={title}
          chevron={false}
          onPress={() => router.push({ pathname: '/capture/[id]', params: { id } })}
          trailing={
            messages.length > 1 && (
              <IconButton
                icon={isExpanded ? 'chevronUp' : 'chevronDown'}
                tone="secondary"
                label={`${isExpanded ? 'Hide' : 'Show'} the messages of ${title}`}
                onPress={onToggleExpanded}
              />
            )
          }
        >
          <View style={layoutStyles.wrapRow}>
            <Badge label={model ?? manufacturerName ?? 'Unknown'} />
            {messages.length > 1 && (
              <AppText variant="detail">{formatCount(messages.length, 'message')}</AppText>
            )}
            {(isSaved || !problem) && (
              <StatusLabel tone="success" label={isSaved ? 'Saved' : isJoined ? 'Intact' : 'Complete'} />
            )}
          </View>
          {problem ? <StatusLabel tone="warning" label={problem} /> : null}
          <AppText variant="monoDetail">{formatArrival(messages)}</AppText>
        </Row>
      </View>
    </View>
  );
}

/** One message of an expanded capture. */
export function CaptureMessageRow({
  capture,
  messageIndex,
}: {
  capture: Capture;
  messageIndex: number;
}): ReactElement {
  const message = capture.messages[messageIndex];
  const { title, problem } = describeDumpMessage(message);
  return (
    <View testID="capture-message-row" style={styles.messageRow}>
      <Row
        title={<AppText>{title}</AppText>}
        onPress={() => router.push({ pathname: '/capture/[id]', params: { id: capture.id, messageIndex } })}
      >
        {problem ? <StatusLabel tone="warning" label={problem} /> : null}
        <AppText variant="monoDetail">
          {`#${messageIndex + 1} · ${formatByteCount(message.bytes.length)} · ${TERMINATION_LABELS[message.termination]}`}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  captureRow: { flexDirection: 'row' },
  checkbox: { width: sizes.touchTarget, paddingLeft: spacing.card, justifyContent: 'center' },
  messageRow: { paddingLeft: sizes.touchTarget },
});
