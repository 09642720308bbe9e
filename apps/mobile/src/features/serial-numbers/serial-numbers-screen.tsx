import { toSerialKey } from '@fti/domain/serial-numbers/serial-entries';
import { MIN_SERIAL_QUERY_LENGTH } from '@fti/domain/wire/installations';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useInstalledParts } from '@/data/hooks/use-installed-parts';
import type { InstalledPart } from '@/data/queries/installations';
import { InstalledPartList } from '@/shared/installations/installed-part-list';
import { getOpenAction, SERIAL_QUERY_DELAY_MS } from '@/shared/installations/serial-matches';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListHeading } from '@/ui/list-heading';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { useDelayedValue } from '@/ui/use-delayed-value';
import { useFilterText } from '@/ui/use-saved-param';

const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No such serial number',
  message: 'Try its first or its last few characters.',
};
const COMPLETE_STATE = {
  icon: CircleCheck,
  title: 'No serial number is missing',
  message: 'Search for one to see where it was installed.',
};

function getAddAction({ installation }: InstalledPart): () => void {
  return () => router.push(`/issues/correct?issue=${installation.id}&edit=serials`);
}

/** Lists the issues that lack a serial number, until a search replaces them with its matches. */
export function SerialNumbersScreen(): ReactNode {
  const isDesk = useIsDesk();
  const [text, setText] = useFilterText();
  const query = useDelayedValue(text.trim(), SERIAL_QUERY_DELAY_MS);
  const isSearching = toSerialKey(query).length >= MIN_SERIAL_QUERY_LENGTH;
  const result = useInstalledParts(isSearching ? { serial_number: query } : { missing: 'serial_numbers' });
  const searchField = <SearchField label="Find a serial number" value={text} onChangeText={setText} />;
  return (
    <Screen layout="fill" title="Serial numbers" footer={!isDesk && searchField}>
      {isDesk && <Column padding="md">{searchField}</Column>}
      {result.parts.length > 0 && <ListHeading title={isSearching ? 'Matches' : 'Still to add'} />}
      <InstalledPartList
        result={result}
        getAction={isSearching ? getOpenAction : getAddAction}
        empty={<EmptyState {...(isSearching ? NO_MATCH_STATE : COMPLETE_STATE)} />}
      />
    </Screen>
  );
}
