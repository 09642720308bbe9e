import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Choice, type ChoiceOption } from './choice';
import { Column, Divider, Row } from './layout';
import { SearchField } from './text-field';
import { useIsDesk } from './theme';

/** More options than this do not fit across a small phone. */
const MAX_SEGMENT_COUNT = 3;

interface FilterBarProps<View> {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  options: ChoiceOption<View>[];
  view: View;
  onChangeView: (view: View) => void;
  /** The window width from which more than `MAX_SEGMENT_COUNT` options fit across it. Below it they scroll. */
  minSegmentedWidth?: number;
}

/** A search field and a choice of views, above a list. */
export function FilterBar<View extends string>({
  searchLabel,
  query,
  onChangeQuery,
  options,
  view,
  onChangeView,
  minSegmentedWidth = Infinity,
}: FilterBarProps<View>): ReactNode {
  const isDesk = useIsDesk();
  const { width } = useWindowDimensions();
  const isSegmented = options.length <= MAX_SEGMENT_COUNT || width >= minSegmentedWidth;
  const searchField = <SearchField label={searchLabel} value={query} onChangeText={onChangeQuery} />;
  const viewChoice = (
    <Choice
      label="View"
      layout={isDesk || !isSegmented ? 'scroll' : 'segments'}
      options={options}
      value={view}
      onChange={onChangeView}
    />
  );
  return (
    <>
      {isDesk ? (
        <Row padding="md">
          <Column fill>{searchField}</Column>
          {viewChoice}
        </Row>
      ) : (
        <Column padding="md" gap="sm">
          {viewChoice}
          {searchField}
        </Column>
      )}
      <Divider />
    </>
  );
}
