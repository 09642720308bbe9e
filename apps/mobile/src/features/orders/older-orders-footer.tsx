import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeError } from '@/data/errors';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';

export function OlderOrdersFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  return (
    <Column padding="lg" gap="sm">
      {query.error && (
        <Notice
          tone="neutral"
          title="Older orders could not be loaded"
          message={describeError(query.error)}
        />
      )}
      {(query.hasNextPage || query.isError) && (
        <Button
          label="Load older orders"
          variant="secondary"
          isBusy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
