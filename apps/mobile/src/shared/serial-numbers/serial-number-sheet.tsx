import { LIMITS } from '@fti/domain/primitives/limits';
import { formatCount } from '@fti/domain/primitives/text';
import { getCurrentRow } from '@fti/domain/rows/current-row';
import { describeProperty } from '@fti/domain/rows/descriptions';
import type { SerialEntry } from '@fti/domain/rows/serial-numbers';
import type { IssuedUnits } from '@fti/domain/serial-numbers/serial-entries';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { Snapshot } from '@/data/replica/snapshot';
import { useSnapshot } from '@/data/hooks/use-client';
import type { CameraRead } from '@/device/camera/camera-read';
import { useCameraPermission } from '@/device/camera/permission';
import { useHasCamera } from '@/device/camera/presence';
import { KeyboardScanner } from '@/device/keyboard-scanner/keyboard-scanner';
import { Button, IconButton } from '@/ui/button';
import { HiddenWhileTyping } from '@/ui/hidden-while-typing';
import { ListRow } from '@/ui/list-row';
import { RowGroup, Section } from '@/ui/panel';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { useIsDesk } from '@/ui/theme';
import { useIsKeyboardOpen } from '@/ui/window-space';
import { CameraDeniedNotice } from '../scanner/camera-denied-notice';
import { CameraPanel } from '../scanner/scanner-panel';
import { useSerialEntry, type SerialNumberField } from './use-serial-entry';

interface SerialCameraProps {
  onRead: (read: CameraRead) => boolean;
  onType: () => void;
  onError: () => void;
}

function SerialCamera(props: SerialCameraProps): ReactNode {
  const permission = useCameraPermission();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (permission === 'denied') {
    return (
      <HiddenWhileTyping>
        <CameraDeniedNotice alternative="type the serial number" />
      </HiddenWhileTyping>
    );
  }
  if (isKeyboardOpen) return null;
  return (
    <CameraPanel prompt="Point at the serial number" isPermitted={permission === 'granted'} {...props} />
  );
}

/** Warns when another issue on the device has the same unit. That never blocks it. */
function describeEarlierUse(snapshot: Snapshot, productId: string, entry: SerialEntry): string | undefined {
  const earlierRow = snapshot
    .findRows('serial_numbers', { serial_number: entry.serial_number, is_removed: false })
    .find((row) => row !== entry && getCurrentRow(snapshot, 'products', row.product_id)?.id === productId);
  const issue = earlierRow && snapshot.getRow('issues', earlierRow.issue_id);
  if (!issue) return undefined;
  return `Also on an issue ${issue.property_id ? `to ${describeProperty(snapshot, issue.property_id)}` : 'with no property'}`;
}

interface ProductSerialsProps {
  units: IssuedUnits;
  isTarget: boolean;
  onSelect: () => void;
  onRemove: (entry: SerialEntry) => void;
}

function ProductSerials({ units, isTarget, onSelect, onRemove }: ProductSerialsProps): ReactNode {
  const snapshot = useSnapshot();
  const { product, entries, missingCount } = units;
  return (
    <Section title={product.name}>
      <RowGroup>
        {entries.map((entry) => (
          <ListRow
            key={entry.serial_number}
            title={entry.serial_number}
            subtitle={describeEarlierUse(snapshot, product.id, entry)}
            trailing={
              <IconButton
                label={`Remove ${entry.serial_number}`}
                icon={X}
                variant="plain"
                onPress={() => onRemove(entry)}
              />
            }
          />
        ))}
        {missingCount > 0 && (
          <ListRow
            title={`${formatCount(missingCount, 'serial number')} to add`}
            subtitle={isTarget ? 'Scan or type it below' : 'Tap to add it next'}
            actionIcon={Plus}
            isSelected={isTarget}
            onPress={isTarget ? undefined : onSelect}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface SerialNumberSheetProps {
  field: SerialNumberField;
  confirmLabel: string;
  /** Replaces `confirmLabel` while a serial number is missing. */
  laterLabel?: string;
  /** Runs after the sheet has closed. */
  onConfirm?: () => void;
  onClose: () => void;
}

/** Takes one serial number for each unit, from the camera, a keyboard scanner or typing. */
export function SerialNumberSheet({
  field,
  confirmLabel,
  laterLabel = confirmLabel,
  onConfirm,
  onClose,
}: SerialNumberSheetProps): ReactNode {
  const { allUnits, target, candidates, error, addSerialNumber, ...entry } = useSerialEntry(field);
  const hasCamera = useHasCamera();
  const [isCameraOn, setIsCameraOn] = useState(!useIsDesk());
  const [text, setText] = useState('');
  const inputRef = useRef<TextInput>(null);

  function addTypedText(): void {
    addSerialNumber(text);
    setText('');
  }

  function closeSheet(): void {
    addTypedText();
    onClose();
  }

  function confirmEntries(): void {
    onClose();
    onConfirm?.();
  }

  const footer = (
    <>
      {target && hasCamera && isCameraOn && (
        <SerialCamera
          onRead={entry.handleCameraRead}
          onType={() => inputRef.current?.focus()}
          onError={() => setIsCameraOn(false)}
        />
      )}
      {target && (
        <TextField
          ref={inputRef}
          label="Serial number"
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={addTypedText}
          maxLength={LIMITS.barcodeLength}
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            hasCamera &&
            !isCameraOn && (
              <IconButton
                label="Use the camera"
                icon={Camera}
                variant="plain"
                onPress={() => setIsCameraOn(true)}
              />
            )
          }
        />
      )}
      {target && text.trim() !== '' ? (
        <Button label="Add this serial number" onPress={addTypedText} />
      ) : (
        <Button
          label={target ? laterLabel : confirmLabel}
          variant={target ? 'secondary' : 'primary'}
          onPress={confirmEntries}
        />
      )}
    </>
  );
  return (
    <Sheet title="Serial numbers" footer={footer} onClose={closeSheet}>
      <KeyboardScanner onCode={entry.handleScannedCode} />
      {target && candidates.length > 0 && (
        <Section title="Which code is the serial number?">
          <RowGroup>
            {candidates.map((candidate) => (
              <ListRow
                key={candidate}
                title={candidate}
                actionIcon={Plus}
                onPress={() => addSerialNumber(candidate)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {allUnits.map((units) => (
        <ProductSerials
          key={units.product.id}
          units={units}
          isTarget={units === target}
          onSelect={() => entry.selectTarget(units.product.id)}
          onRemove={entry.removeEntry}
        />
      ))}
    </Sheet>
  );
}
