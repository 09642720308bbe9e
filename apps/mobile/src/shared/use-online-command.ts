import type { CommandInput } from '@/data/client';
import { useAction } from '@/data/hooks/use-action';
import { useIsOffline } from '@/data/hooks/use-client';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import type { ButtonProps } from '@/ui/button';
import { useShowToast } from '@/ui/toast';

interface OnlineCommand {
  buttonProps: Pick<ButtonProps, 'onPress' | 'isBusy' | 'blockedReason'>;
  error: string | undefined;
}

/** Drives a button that sends `command`, which needs a connection. */
export function useOnlineCommand(
  command: CommandInput,
  successMessage: string,
  onSuccess?: () => void,
): OnlineCommand {
  const submitCommand = useSubmitCommand();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const { run, isRunning, error } = useAction(async () => {
    await submitCommand(command);
    onSuccess?.();
    showToast({ message: successMessage });
  });
  return {
    buttonProps: {
      onPress: run,
      isBusy: isRunning,
      blockedReason: isOffline ? 'Needs a connection' : undefined,
    },
    error,
  };
}
