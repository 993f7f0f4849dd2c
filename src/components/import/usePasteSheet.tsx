import { strToU8 } from 'fflate';
import { type ReactElement, useState } from 'react';
import { Button } from '@/src/components/common/Button';
import { TextField } from '@/src/components/common/TextField';
import { HexTextField } from '@/src/components/forms/HexTextField';
import { openSheet } from '@/src/components/overlays/openSheet';
import { useServices } from '@/src/context/services';
import { createMemoryFile } from '@/src/import/fileAccess';
import { readImportFiles } from '@/src/import/readImportFiles';
import type { ImportFile } from '@/src/import/types';
import { createTask } from '@/src/services/createTask';
import { MAX_NAME_LENGTH } from '@/src/workspace/entities';
import { useStartImport } from './useImportFiles';

const DEFAULT_NAME = 'Pasted SysEx';
const NO_SYSEX_REASON = 'There is no SysEx in this text. A message starts with F0 and ends with F7.';

function PasteForm({ onSubmit }: { onSubmit(file: ImportFile): void }): ReactElement {
  const { clock } = useServices();
  const [text, setText] = useState('');
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isChecking, setIsChecking] = useState(false);

  async function submitText(): Promise<void> {
    const file = createMemoryFile(`${name.trim() || DEFAULT_NAME}.txt`, strToU8(text));
    setIsChecking(true);
    const [result] = await readImportFiles([file], createTask(clock));
    setIsChecking(false);
    if (result.error === null) onSubmit(file);
    else setError(result.error === 'no_sysex' ? NO_SYSEX_REASON : result.reason);
  }

  return (
    <>
      <HexTextField
        label="SysEx bytes"
        placeholder="F0 7E 7F 09 01 F7"
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
      />
      <TextField
        label="Name"
        placeholder={DEFAULT_NAME}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setName}
      />
      <Button
        variant="primary"
        label="Import"
        disabled={isChecking || text.trim() === ''}
        onPress={submitText}
      />
    </>
  );
}

/** Returns a function that asks for hexadecimal text in a sheet and imports it. */
export function usePasteSheet(): () => Promise<void> {
  const startImport = useStartImport();
  return async () => {
    const file = await openSheet<ImportFile>({
      title: 'Paste hex text',
      layout: 'input',
      renderContent: (close) => <PasteForm onSubmit={close} />,
    });
    if (file) await startImport([file]);
  };
}
