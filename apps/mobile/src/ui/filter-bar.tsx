import type { ReactNode } from 'react';
import { Choice, type ChoiceOption } from './choice';
import { Column, Divider, Row } from './layout';
import { SearchField } from './text-field';
import { useIsDesk } from './theme';

interface FilterBarProps<View> {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  options: ChoiceOption<View>[];
  view: View;
  onChangeView: (view: View) => void;
}

/** A search field and a choice of views, above a list. */
export function FilterBar<View extends string>({
  searchLabel,
  query,
  onChangeQuery,
  options,
  view,
  onChangeView,
}: FilterBarProps<View>): ReactNode {
  const searchField = <SearchField label={searchLabel} value={query} onChangeText={onChangeQuery} />;
  const viewChoice = (
    <Choice label="View" layout="scroll" options={options} value={view} onChange={onChangeView} />
  );
  return (
    <>
      {useIsDesk() ? (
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
