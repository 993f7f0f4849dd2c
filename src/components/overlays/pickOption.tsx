import { type ReactElement, useState } from 'react';
import { AppText } from '@/src/components/common/AppText';
import { Card, CardSegment } from '@/src/components/common/Card';
import { CheckRow, Row } from '@/src/components/common/Row';
import { ScreenList } from '@/src/components/common/ScreenList';
import { SearchField } from '@/src/components/common/SearchField';
import { filterByQuery } from '@/src/workspace/search/searchText';
import { openSheet } from './openSheet';

/** Longer lists are virtualised and get a search field. */
const MAX_PLAIN_OPTION_COUNT = 18;

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface PickOptions<T> {
  title: string;
  options: readonly Option<T>[];
  /** The current value. When it is given, the options are radio buttons. */
  selectedValue?: T;
}

interface OptionListProps<T> extends PickOptions<T> {
  onPick(value: T): void;
}

function OptionList<T>({ options, selectedValue, onPick }: OptionListProps<T>): ReactElement {
  const [query, setQuery] = useState('');

  function renderOption({ value, label, detail }: Option<T>, key?: number): ReactElement {
    return selectedValue === undefined ? (
      <Row key={key} title={label} detail={detail} chevron={false} onPress={() => onPick(value)} />
    ) : (
      <CheckRow
        key={key}
        role="radio"
        title={label}
        detail={detail}
        checked={value === selectedValue}
        onChange={() => onPick(value)}
      />
    );
  }

  if (options.length <= MAX_PLAIN_OPTION_COUNT) return <Card>{options.map(renderOption)}</Card>;
  const matches = filterByQuery(options, query, ({ label, detail = '' }) => `${label}\n${detail}`);
  return (
    <ScreenList
      header={<SearchField label="Search" value={query} onChangeText={setQuery} />}
      data={matches}
      ListEmptyComponent={<AppText tone="secondary">Nothing matches. Try fewer words.</AppText>}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          {renderOption(item)}
        </CardSegment>
      )}
    />
  );
}

/** Resolves to the value of the chosen option, or to undefined when the sheet is dismissed. */
export function pickOption<T>(pickOptions: PickOptions<T>): Promise<T | undefined> {
  return openSheet<T>({
    title: pickOptions.title,
    layout: pickOptions.options.length > MAX_PLAIN_OPTION_COUNT ? 'list' : 'form',
    renderContent: (close) => <OptionList {...pickOptions} onPick={close} />,
  });
}
