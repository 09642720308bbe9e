import type { ReceiptStatus } from '@fti/domain/rows/receipts';
import { RECEIPT_DEADLINE_HOURS } from '@fti/domain/score/window';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useClient, useIsOffline } from '@/data/hooks/use-client';
import { useObservable } from '@/data/hooks/use-observable';
import { useFastPolling } from '@/shared/use-fast-polling';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigation';
import { RowGroup } from '@/ui/panel';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { ReceiptLayout } from '../receipt-layout';
import type { PhotoSource } from '../receipt-photo';
import { DiscardPhotoButton } from './discard-photo-button';

type Stage = 'waiting' | ReceiptStatus;

const STEPS: { stage: Stage; title: string; detail?: string }[] = [
  {
    stage: 'waiting',
    title: 'Saved on this device',
    detail: 'It uploads by itself when there is a connection',
  },
  { stage: 'uploaded', title: 'Uploaded', detail: 'Waiting to be read' },
  { stage: 'parsing', title: 'Parsing', detail: 'Reading the lines and matching your parts' },
  { stage: 'review', title: 'Review' },
];

/** `offset` is the step's index minus the current step's. */
function StepIndicator({ offset }: { offset: number }): ReactNode {
  const colors = useColors();
  const isOffline = useIsOffline();
  if (offset < 0) return <Icon glyph={CircleCheck} color="success" />;
  if (offset > 0) return <Icon glyph={Circle} />;
  return isOffline ? (
    <Icon glyph={CircleDot} color="accent" />
  ) : (
    <ActivityIndicator aria-hidden color={colors.accent} />
  );
}

function UploadProgress({ photoId }: { photoId: string }): ReactNode {
  const progress = useObservable(useClient().photoUploader.progress);
  if (progress?.photoId !== photoId || progress.fraction === 0) return null;
  return (
    <Column gap="sm">
      <ProgressBar label="Photo upload" fraction={progress.fraction} />
      <Text variant="detail" color="muted" align="center">
        {Math.floor(progress.fraction * 100)}% uploaded
      </Text>
    </Column>
  );
}

interface ReceiptProgressProps {
  receipt: PhotoSource & { location_id: string };
  stage: Stage;
}

export function ReceiptProgress({ receipt, stage }: ReceiptProgressProps): ReactNode {
  useFastPolling(true);
  const currentIndex = STEPS.findIndex((step) => step.stage === stage);
  const exitButtons = (
    <Row>
      <Button
        fill
        label="Scan another"
        variant="secondary"
        onPress={() => router.replace(`/scan-receipt?location=${receipt.location_id}`)}
      />
      <Button fill label="Review later" variant="secondary" onPress={navigateBack} />
    </Row>
  );
  return (
    <ReceiptLayout title="Receipt" receipt={receipt}>
      <Column aria-live="polite">
        <RowGroup>
          {STEPS.map((step, index) => (
            <ListRow
              key={step.stage}
              leading={<StepIndicator offset={index - currentIndex} />}
              title={step.title}
              subtitle={index === currentIndex ? step.detail : undefined}
              isSelected={index === currentIndex}
            />
          ))}
        </RowGroup>
      </Column>
      {stage === 'waiting' && <UploadProgress photoId={receipt.photo_id} />}
      {/* These are not in the footer: Accept appears there by itself, and would catch a tap meant for them. */}
      <Column gap="sm">
        {exitButtons}
        <Text variant="detail" color="muted" align="center">
          You don't have to wait. Accept it within {RECEIPT_DEADLINE_HOURS} hours of its upload to keep your
          score.
        </Text>
        {stage === 'waiting' && <DiscardPhotoButton source={receipt} />}
      </Column>
    </ReceiptLayout>
  );
}
