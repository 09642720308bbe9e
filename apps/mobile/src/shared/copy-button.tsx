import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/button';

/** Puts `text` on the clipboard. It shows the outcome itself, because a sheet would cover a toast. */
export function CopyButton({
  label,
  text,
  fill,
}: Pick<ButtonProps, 'label' | 'fill'> & { text: string }): ReactNode {
  const [attempt, setAttempt] = useState<{ text: string; isCopied: boolean }>();
  const isCopied = attempt?.text === text ? attempt.isCopied : undefined;

  async function copyText(): Promise<void> {
    setAttempt({ text, isCopied: await setStringAsync(text).catch(() => false) });
  }

  const outcomeLabel = isCopied ? 'Copied' : 'Could not copy';
  return (
    <Button
      label={isCopied === undefined ? label : outcomeLabel}
      icon={isCopied ? Check : Copy}
      variant="secondary"
      fill={fill}
      onPress={() => void copyText()}
    />
  );
}
