import { useState, type ReactNode } from 'react';
import type { CommandInput } from '@/data/client';
import { useIsOffline } from '@/data/hooks/use-client';
import { Button } from '@/ui/button';
import type { Glyph } from '@/ui/icon';
import { ConfirmSheet } from '@/ui/sheet';
import { useOnlineCommand } from './use-online-command';

interface OnlineCommandProps {
  command: CommandInput;
  /** Names the action, for example "Archive part". */
  label: string;
  /** Says what will happen. */
  message: string;
  successMessage: string;
  onSuccess?: () => void;
}

/** Confirms and sends a command that needs a connection, and shows the server's refusal if there is one. */
export function OnlineCommandSheet({
  command,
  label,
  message,
  successMessage,
  onSuccess,
  onClose,
}: OnlineCommandProps & { onClose: () => void }): ReactNode {
  const { buttonProps, error } = useOnlineCommand(command, successMessage, () => {
    onClose();
    onSuccess?.();
  });
  return (
    <ConfirmSheet
      title={`${label}?`}
      message={message}
      confirmLabel={label}
      isBusy={buttonProps.isBusy}
      error={error}
      onConfirm={buttonProps.onPress}
      onClose={onClose}
    />
  );
}

/** A button that opens an `OnlineCommandSheet`, and says so when there is no connection. */
export function OnlineCommandButton({
  icon,
  blockedReason,
  ...props
}: OnlineCommandProps & { icon?: Glyph; blockedReason?: string }): ReactNode {
  const offlineReason = useIsOffline() ? `${props.label}: needs a connection` : undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={props.label}
        icon={icon}
        variant="secondary"
        blockedReason={blockedReason ?? offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <OnlineCommandSheet {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
