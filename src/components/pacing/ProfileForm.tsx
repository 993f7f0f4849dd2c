import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/src/components/common/ActionBar';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { CheckRow } from '@/src/components/common/Row';
import { ScreenScroll } from '@/src/components/common/ScreenScroll';
import { SliderField } from '@/src/components/common/SliderField';
import { Stepper } from '@/src/components/common/Stepper';
import { ValueStrip } from '@/src/components/common/ValueStrip';
import { OptionalSetting } from '@/src/components/forms/OptionalSetting';
import { useServices } from '@/src/context/services';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';
import { formatInteger } from '@/src/sysex/quantities';
import {
  DEFAULT_CHUNK_BYTES,
  DIN_BYTES_PER_SECOND,
  findPacingPreset,
  PACING_PRESETS,
  resolvePacing,
  STANDARD_PACING,
  type PacingSettings,
} from '@/src/transfer/pacing';
import {
  MAX_BYTES_PER_SECOND,
  MAX_CHUNK_BYTES,
  MAX_GAP_MS,
  MIN_BYTES_PER_SECOND,
  MIN_CHUNK_BYTES,
} from '@/src/transfer/types';

const INITIAL_GAP_MS = 500;

interface ProfileFormProps {
  /** Undefined for a destination without a profile. */
  savedSettings: PacingSettings | undefined;
  /** Null removes the profile. */
  onSubmit(settings: PacingSettings | null): void;
}

export function ProfileForm({ savedSettings, onSubmit }: ProfileFormProps): ReactElement {
  const { capabilities } = useServices().midi;
  const [settings, setSettings] = useState(savedSettings ?? STANDARD_PACING);
  const { gapMs, chunkBytes, bytesPerSecond } = settings;
  const effectiveChunkBytes = resolvePacing(settings, capabilities).chunkBytes;

  function changeSettings(changes: Partial<PacingSettings>): void {
    setSettings({ ...settings, ...changes });
    setSheetHasUnsavedInput(true);
  }

  const setSpeed = (value: number | null): void => changeSettings({ bytesPerSecond: value });
  const setChunkBytes = (value: number | null): void => changeSettings({ chunkBytes: value });
  const setGap = (value: number | null): void => changeSettings({ gapMs: value });

  return (
    <>
      <ScreenScroll>
        <ValueStrip
          values={[
            { label: 'Bytes/s', value: bytesPerSecond === null ? 'No limit' : formatInteger(bytesPerSecond) },
            {
              label: 'Chunk',
              value: effectiveChunkBytes === null ? 'Whole' : `${formatInteger(effectiveChunkBytes)} B`,
            },
            { label: 'Gap', value: gapMs === null ? 'Auto' : `${formatInteger(gapMs)} ms` },
          ]}
        />
        <View role="radiogroup" aria-label="Presets">
          <Card title="Presets">
            {PACING_PRESETS.map((preset) => (
              <CheckRow
                key={preset.id}
                role="radio"
                title={preset.label}
                detail={preset.description}
                checked={preset === findPacingPreset(settings)}
                onChange={() => changeSettings({ ...preset.settings, gapMs })}
              />
            ))}
          </Card>
        </View>
        <Card title="Fine tuning">
          <OptionalSetting
            title="Set my own gap"
            detail="The pause after each message. When off, each instrument gets its documented or suggested gap."
            value={gapMs}
            initialValue={INITIAL_GAP_MS}
            onChange={setGap}
            renderFields={(value) => (
              <SliderField
                label="Gap in ms"
                value={value}
                minimum={0}
                maximum={MAX_GAP_MS}
                step={10}
                onChange={setGap}
              />
            )}
          />
          <OptionalSetting
            title="Set my own chunk size"
            detail={
              capabilities.supportsFragments
                ? 'Smaller pieces help an interface with a small buffer. The size is rounded down to a multiple of 3.'
                : 'A browser sends whole messages, so the chunk size is not applied here.'
            }
            value={chunkBytes}
            initialValue={DEFAULT_CHUNK_BYTES}
            onChange={setChunkBytes}
            renderFields={(value) => (
              <Stepper
                label="Bytes per chunk"
                value={value}
                minimum={MIN_CHUNK_BYTES}
                maximum={MAX_CHUNK_BYTES}
                step={3}
                onChange={setChunkBytes}
              />
            )}
          />
          <OptionalSetting
            title="Limit the speed"
            detail="A five-pin MIDI cable carries 3,125 bytes per second. Anything faster can overrun it."
            value={bytesPerSecond}
            initialValue={DIN_BYTES_PER_SECOND}
            onChange={setSpeed}
            renderFields={(value) => (
              <Stepper
                label="Bytes per second"
                value={value}
                minimum={MIN_BYTES_PER_SECOND}
                maximum={MAX_BYTES_PER_SECOND}
                step={125}
                onChange={setSpeed}
              />
            )}
          />
        </Card>
      </ScreenScroll>
      <ActionBar>
        {savedSettings && (
          <Button grow variant="destructive" label="Remove profile" onPress={() => onSubmit(null)} />
        )}
        <Button grow variant="primary" label="Save profile" onPress={() => onSubmit(settings)} />
      </ActionBar>
    </>
  );
}
