import { formatCount } from '@fti/domain/primitives/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/data/hooks/use-client';
import { listOwnOpenRejections } from '@/data/queries/rejections';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { LateCountNotice } from './late-count-notice';
import { NotificationOffer } from './notification-offer';
import { UnassignedCountNotices } from './unassigned-count-notices';

function OpenRejectionsNotice(): ReactNode {
  const rejectionCount = listOwnOpenRejections(useSnapshot()).length;
  if (rejectionCount === 0) return null;
  return (
    <Notice
      tone="danger"
      title={`${formatCount(rejectionCount, 'change needs', 'changes need')} your attention`}
      action={
        <Button
          label="Resolve"
          variant="secondary"
          shape="compact"
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}

/** The member's work that could not be recorded as it was entered, and the offer to notify them of such work. */
export function RejectionsNotice(): ReactNode {
  return (
    <>
      <OpenRejectionsNotice />
      <LateCountNotice />
      <UnassignedCountNotices />
      <NotificationOffer />
    </>
  );
}
