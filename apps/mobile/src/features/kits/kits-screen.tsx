import { formatCount, joinDetails } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listKits, toCurrentKitLines } from '@/data/queries/kits';
import { getMemberName } from '@/data/queries/members';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { VirtualList } from '@/ui/virtual-list';

export function KitsScreen(): ReactNode {
  const snapshot = useSnapshot();
  return (
    <Screen
      layout="fill"
      title="Kits"
      footer={<Button label="New kit" icon={Plus} onPress={() => router.push('/kits/new')} />}
    >
      <VirtualList
        items={listKits(snapshot)}
        getKey={(kit) => kit.id}
        renderItem={({ id, name, lines, member_id }) => (
          <ListRow
            icon={Layers}
            title={name}
            subtitle={joinDetails(
              formatCount(toCurrentKitLines(snapshot, lines).length, 'part'),
              `created by ${getMemberName(snapshot, member_id)}`,
            )}
            onPress={() => router.push(`/kits/${id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={Layers}
            title="No kits yet"
            message="A kit adds the parts of a usual job to an issue at once. Create one here, or save any issue as a kit."
          />
        }
      />
    </Screen>
  );
}
