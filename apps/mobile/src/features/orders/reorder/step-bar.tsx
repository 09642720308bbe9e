import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { Choice } from '@/ui/choice';
import { Column, Divider } from '@/ui/layout';
import { isOnPickList } from '../order-views';
import { listProposals, listUnplacedOrders } from './reorder-lines';

export type ReorderStep = 'approve' | 'send' | 'pick';

export function openStep(step: ReorderStep): void {
  router.setParams({ step });
}

export function StepBar({ step }: { step: ReorderStep }): ReactNode {
  const snapshot = useSnapshot();
  const pickOrders = snapshot.listRows('orders').filter(isOnPickList);
  return (
    <>
      <Column padding="md">
        <Choice
          label="Step"
          value={step}
          onChange={openStep}
          options={[
            {
              value: 'approve',
              label: 'Approve',
              detail: formatCount(listProposals(snapshot).length, 'proposal'),
            },
            {
              value: 'send',
              label: 'Send',
              detail: formatCount(listUnplacedOrders(snapshot).length, 'order'),
            },
            { value: 'pick', label: 'Pick list', detail: formatCount(pickOrders.length, 'order') },
          ]}
        />
      </Column>
      <Divider />
    </>
  );
}
