import type { ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigation';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { useOnlineCommand } from './use-online-command';

interface MergeSheetProps {
  mergeCommand: CommandInput;
  /** Marks the two rows as distinct. Set when the attention list suggested the merge. */
  dismissCommand: CommandInput | undefined;
  label: string;
  message: string;
  keptName: string;
  blockedReason?: string;
  /** Why the device predicts that the merge is refused. */
  refusal?: string;
  onClose: () => void;
  /** Shown under `message`. */
  children?: ReactNode;
}

/** Confirms a merge or dismisses its suggestion. Either one leaves the screen. */
export function MergeSheet({
  mergeCommand,
  dismissCommand,
  label,
  message,
  keptName,
  blockedReason,
  refusal,
  onClose,
  children,
}: MergeSheetProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();

  function leaveScreen(): void {
    onClose();
    navigateBack();
  }

  const merge = useOnlineCommand(mergeCommand, `Merged into ${keptName}`, leaveScreen);
  const dismiss = useAction(async (command: CommandInput) => {
    await submitCommand(command);
    leaveScreen();
    showToast({ message: 'Kept both' });
  });
  const footer = (
    <>
      {dismissCommand ? (
        <Button label="Not a duplicate" variant="secondary" onPress={() => dismiss.run(dismissCommand)} />
      ) : (
        <Button label="Cancel" variant="plain" onPress={onClose} />
      )}
      <Button
        isIrreversible
        label={label}
        {...merge.buttonProps}
        blockedReason={merge.buttonProps.blockedReason ?? blockedReason}
      />
    </>
  );
  return (
    <Sheet title={`${label}?`} footer={footer} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <ErrorNotice
        message={merge.buttonProps.isBusy ? undefined : (dismiss.error ?? refusal ?? merge.error)}
      />
    </Sheet>
  );
}
