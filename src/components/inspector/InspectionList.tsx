import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ButtonAction } from '@/src/components/common/Button';
import { CardBand, CardSegment } from '@/src/components/common/Card';
import { Chip } from '@/src/components/common/Chip';
import { ScreenList } from '@/src/components/common/ScreenList';
import { SegmentedControl } from '@/src/components/common/SegmentedControl';
import { StatusLabel } from '@/src/components/common/StatusLabel';
import { useToggledSet } from '@/src/hooks/useToggledSet';
import type { InspectedPatch, Inspection } from '@/src/sysex/inspection/inspection';
import type { SysexSummary } from '@/src/sysex/inspection/summary';
import { pluralizeNoun } from '@/src/sysex/quantities';
import { layoutStyles, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';
import { InspectionOverview } from './InspectionOverview';
import type { DisplayedMessage } from './MessageFacts';
import { MessageItem } from './MessageItem';
import { type PatchGridOptions, PatchGridRow } from './PatchGridRow';

type Section = 'patches' | 'messages' | 'notes';

/** Up to this many messages start with their facts visible. */
const MAX_EXPANDED_MESSAGE_COUNT = 2;
const MONO_CHARACTER_WIDTH = textStyles.mono.fontSize * 0.6;

export interface InspectionListProps extends PatchGridOptions {
  inspection: Inspection;
  messages: readonly DisplayedMessage[];
  summary: SysexSummary;
  header?: ReactNode;
  /** Offered in the banner that reports a problem. */
  problemActions?: ButtonAction[];
  /** Offered in the title band of the patch list. */
  patchListAction?: ButtonAction;
  /** The content of a third section, "Notes & tags". */
  notesSection?: ReactNode;
}

function computeColumnCount(
  patches: readonly InspectedPatch[],
  listWidth: number,
  fontScale: number,
): number {
  const longestLabel = patches.reduce(
    (length, { name, slotLabel }) => Math.max(length, (name ?? '').length + slotLabel.length),
    12,
  );
  const cellWidth = longestLabel * MONO_CHARACTER_WIDTH * fontScale + 2 * spacing.screen;
  const fittingCount = Math.min(patches.length, (listWidth - 2 * spacing.screen) / cellWidth);
  return fittingCount >= 4 ? 4 : fittingCount >= 2 ? 2 : 1;
}

/** Returns the list's items: the first patch index of each grid row, or message indexes. */
function listItems(
  { messages, patches }: Inspection,
  section: Section,
  columnCount: number,
  problemsOnly: boolean,
): number[] {
  if (section === 'notes') return [];
  if (section === 'patches') {
    return Array.from({ length: Math.ceil(patches.length / columnCount) }, (_, row) => row * columnCount);
  }
  return messages.flatMap(({ warnings }, index) => (problemsOnly && warnings.length === 0 ? [] : [index]));
}

/** The overview, patch list and per-message Inspector of a list of messages, as one virtualised list. */
export function InspectionList({
  inspection,
  messages,
  summary,
  header,
  problemActions,
  patchListAction,
  notesSection,
  favouritePatchIndexes,
  onPressPatch,
}: InspectionListProps): ReactElement {
  const { patches } = inspection;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  const [section, setSection] = useState<Section>(patches.length > 0 ? 'patches' : 'messages');
  const [problemsOnly, setProblemsOnly] = useState(false);
  const toggledMessages = useToggledSet<number>();

  const columnCount = computeColumnCount(patches, listWidth, fontScale);
  const items = listItems(inspection, section, columnCount, problemsOnly);
  const startsExpanded = messages.length <= MAX_EXPANDED_MESSAGE_COUNT;
  const sections: { value: Section; label: string }[] = [
    ...(patches.length > 0 ? [{ value: 'patches', label: 'Patches' } as const] : []),
    { value: 'messages', label: 'Inspector' },
    ...(notesSection ? [{ value: 'notes', label: 'Notes & tags' } as const] : []),
  ];

  function renderPatchRow({ item, index }: { item: number; index: number }): ReactElement {
    return (
      <>
        {index === 0 && <CardBand title={pluralizeNoun(summary.patchNoun)} action={patchListAction} />}
        <CardSegment isLast={index === items.length - 1}>
          <PatchGridRow
            patches={patches}
            firstPatchIndex={item}
            columnCount={columnCount}
            favouritePatchIndexes={favouritePatchIndexes}
            onPressPatch={onPressPatch}
          />
        </CardSegment>
      </>
    );
  }

  function renderMessage({ item, index }: { item: number; index: number }): ReactElement {
    return (
      <MessageItem
        inspection={inspection}
        metadata={messages[item]}
        messageIndex={item}
        previousIndex={items[index - 1]}
        nextIndex={items[index + 1]}
        isExpanded={toggledMessages.values.has(item) !== startsExpanded}
        onToggle={() => toggledMessages.toggleValue(item)}
      />
    );
  }

  return (
    // A covered screen is laid out with zero width in a browser.
    <View
      style={layoutStyles.fill}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width || listWidth)}
    >
      <ScreenList
        data={items}
        getItemType={() => section}
        renderItem={section === 'patches' ? renderPatchRow : renderMessage}
        header={
          <>
            {header}
            <InspectionOverview inspection={inspection} summary={summary} problemActions={problemActions} />
            {sections.length > 1 && (
              <SegmentedControl label="Section" options={sections} value={section} onChange={setSection} />
            )}
            {section === 'patches' &&
              summary.recognition === 'published' &&
              patches.some((patch) => patch.nameRecognition === 'community') && (
                <StatusLabel tone="secondary" label="The position of these names is community-documented." />
              )}
            {section === 'messages' &&
              !startsExpanded &&
              inspection.messages.some(({ warnings }) => warnings.length > 0) && (
                <View style={layoutStyles.wrapRow}>
                  <Chip
                    role="checkbox"
                    label="Only messages with problems"
                    selected={problemsOnly}
                    onPress={() => setProblemsOnly(!problemsOnly)}
                  />
                </View>
              )}
            {section === 'notes' && notesSection}
          </>
        }
      />
    </View>
  );
}
