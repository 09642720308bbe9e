import { formatQuantity } from '@fti/domain/primitives/quantity';
import type { Product } from '@fti/domain/rows/catalog';
import type { SharedStockResponse } from '@fti/domain/wire/shared-stock';
import type { ReactNode } from 'react';
import { useIsOffline } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { Button } from '@/ui/button';
import { Figure } from '@/ui/figure';
import { ListRow } from '@/ui/list-row';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Section } from '@/ui/panel';
import { Text } from '@/ui/text';

const FIRST_PAGE_SIZE = 4;

function StatusText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="detail" color="muted">
      {children}
    </Text>
  );
}

interface SharedStockProps {
  product: Product;
  /** Renders nothing until a shared location is known to hold the part. */
  isOptional?: boolean;
}

/** The shared locations that hold a part, for a technician. An earlier reply is not shown without a connection. */
export function SharedStock({ product, isOptional }: SharedStockProps): ReactNode {
  const isOffline = useIsOffline();
  const { data, error, refetch } = useServerQuery<SharedStockResponse>(
    `/api/products/${product.id}/shared-stock`,
  );
  const locations = isOffline || error ? undefined : data?.locations;
  if (isOptional && !locations?.length) return null;

  function renderContent(): ReactNode {
    if (isOffline) return <StatusText>Connect to see which of them have it.</StatusText>;
    if (error) {
      return (
        <>
          <StatusText>{error}</StatusText>
          <Button label="Try again" variant="secondary" shape="compact" onPress={refetch} />
        </>
      );
    }
    if (!locations) return <StatusText>Checking…</StatusText>;
    if (locations.length === 0) return <StatusText>No shared location has it.</StatusText>;
    return (
      <PagedRowGroup firstPageSize={FIRST_PAGE_SIZE}>
        {locations.map(({ location_name, assignee_names, quantity }) => (
          <ListRow
            key={location_name}
            title={location_name}
            subtitle={assignee_names.join(', ') || 'Nobody assigned'}
            trailing={<Figure value={formatQuantity(quantity)} label={product.unit} />}
          />
        ))}
      </PagedRowGroup>
    );
  }

  return <Section title="Shared locations">{renderContent()}</Section>;
}
