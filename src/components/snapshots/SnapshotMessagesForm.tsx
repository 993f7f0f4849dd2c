import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/src/components/common/ActionBar';
import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { CardSegment } from '@/src/components/common/Card';
import { CheckRow } from '@/src/components/common/Row';
import { ScreenList } from '@/src/components/common/ScreenList';
import { TextField } from '@/src/components/common/TextField';
import { formatMessageFacts, formatPatchList } from '@/src/components/comparison/changeLabels';
import { setSheetHasUnsavedInput } from '@/src/context/sheets';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import { formatCount, formatInteger } from '@/src/sysex/quantities';
import { layoutStyles } from '@/src/theme/layout';
import type { ComparedSide } from '@/src/workspace/comparison/ComparedSide';
import { MAX_NAME_LENGTH, type Message } from '@/src/workspace/entities';

export interface SnapshotSelection {
  name: string;
  messages: Message[];
}

interface SnapshotMessagesFormProps {
  initialName: string;
  messages: Message[];
  side: ComparedSide;
  onSubmit(selection: SnapshotSelection): void;
}

/** Asks for a snapshot's name and for the messages of one entry that it keeps. */
export function SnapshotMessagesForm({
  initialName,
  messages,
  side,
  onSubmit,
}: SnapshotMessagesFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const excludedIndexes = useToggledSet<number>();
  const selectedMessages = messages.filter((_, index) => !excludedIndexes.values.has(index));
  const isAllSelected = selectedMessages.length === messages.length;
  return (
    <>
      <ScreenList
        header={
          <>
            <TextField
              label="Snapshot name"
              value={name}
              maxLength={MAX_NAME_LENGTH}
              enterKeyHint="done"
              onChangeText={(text) => {
                setName(text);
                setSheetHasUnsavedInput(text !== initialName);
              }}
            />
            <View style={layoutStyles.row}>
              <AppText variant="detail" style={layoutStyles.grow}>
                {formatInteger(selectedMessages.length)} of {formatCount(messages.length, 'message')}
              </AppText>
              <Button
                variant="plain"
                label={isAllSelected ? 'Select none' : 'Select all'}
                onPress={() => excludedIndexes.replaceValues(isAllSelected ? [...messages.keys()] : [])}
              />
            </View>
          </>
        }
        data={messages}
        extraData={excludedIndexes.values}
        renderItem={({ index }) => (
          <CardSegment isFirst={index === 0} isLast={index === messages.length - 1}>
            <CheckRow
              title={`Message ${formatInteger(index + 1)}`}
              detail={[
                formatMessageFacts(side.describeMessage(index)),
                formatPatchList(side.listPatches(index)),
              ]
                .filter(Boolean)
                .join('\n')}
              checked={!excludedIndexes.values.has(index)}
              onChange={() => excludedIndexes.toggleValue(index)}
            />
          </CardSegment>
        )}
      />
      <ActionBar>
        <Button
          grow
          variant="primary"
          label="Save snapshot"
          disabled={name.trim() === '' || selectedMessages.length === 0}
          onPress={() => onSubmit({ name: name.trim(), messages: selectedMessages })}
        />
      </ActionBar>
    </>
  );
}
