import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { StatusLabel, type StatusLabelProps } from '@/src/components/common/StatusLabel';
import { usePipelineCheck } from '@/src/hooks/usePipelineCheck';
import { spacing } from '@/src/theme/layout';
import {
  PIPELINE_STAGES,
  type PipelineReport,
  type PipelineStage,
} from '@/src/transfer/checks/pipelineCheck';

const STAGE_STATUSES: Record<PipelineStage['status'], StatusLabelProps> = {
  pending: { label: 'Not run', tone: 'secondary', icon: 'circle' },
  running: { label: 'Running', tone: 'warning', icon: 'dot' },
  passed: { label: 'Passed', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  skipped: { label: 'Skipped', tone: 'secondary', icon: 'remove' },
};

const PENDING_STAGES = PIPELINE_STAGES.map((stage): PipelineStage => ({
  ...stage,
  status: 'pending',
  detail: null,
}));
const SCOPE_TEXT = 'This check sends no MIDI and tests no hardware.';

function ResultBanner({ report }: { report: PipelineReport | null }): ReactElement {
  const failedStage = report?.stages.find(({ status }) => status === 'failed');
  if (failedStage) {
    const message = `${failedStage.detail} Keep Sevenbit on screen and run it again. ${SCOPE_TEXT}`;
    return <Banner kind="error" title="Check failed" message={message} />;
  }
  if (report?.status === 'passed') {
    return (
      <Banner
        kind="success"
        title="Check passed"
        message={`Sending and capturing work inside the app. ${SCOPE_TEXT}`}
      />
    );
  }
  return (
    <Banner
      kind="info"
      title="A test of the app itself"
      message={`Sevenbit sends samples to itself and reads them back. ${SCOPE_TEXT}`}
    />
  );
}

export function PipelineCheckScreen(): ReactElement {
  const { report, startCheck } = usePipelineCheck();
  const stages = report?.stages ?? PENDING_STAGES;
  const passedCount = stages.filter(({ status }) => status === 'passed').length;
  const isRunning = report?.status === 'running';
  const buttonLabel = isRunning ? 'Checking…' : report ? 'Run again' : 'Run check';
  return (
    <Screen
      title="Offline pipeline check"
      footer={<Button grow variant="primary" label={buttonLabel} disabled={isRunning} onPress={startCheck} />}
    >
      <ResultBanner report={report} />
      <Card title="Stages" accessory={report && `${passedCount} of ${stages.length} passed`}>
        {stages.map(({ id, label, detail, status }) => (
          <Row
            key={id}
            title={label}
            detail={detail ?? undefined}
            trailing={
              <View style={styles.status}>
                <StatusLabel {...STAGE_STATUSES[status]} />
              </View>
            }
          />
        ))}
      </Card>
      <Card>
        <Row
          icon="cable"
          title="Cable test"
          detail="Test your MIDI interface and cable"
          onPress={() => router.push('/cable-test', { withAnchor: true })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingRight: spacing.gap },
});
