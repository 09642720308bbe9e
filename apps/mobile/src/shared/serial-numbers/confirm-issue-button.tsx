import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '@/ui/button';
import { SerialNumberSheet } from './serial-number-sheet';
import { useSerializedUnits, type SerialNumberField } from './use-serial-entry';

interface ConfirmIssueButtonProps extends Pick<ButtonProps, 'label' | 'blockedReason' | 'onPress'> {
  field: SerialNumberField;
  /** The first word of `label`. */
  verb: 'Issue' | 'Accept';
}

/** The main button of a form that issues parts. It first asks for missing serial numbers, and allows "later". */
export function ConfirmIssueButton({ field, verb, onPress, ...props }: ConfirmIssueButtonProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const isIncomplete = useSerializedUnits(field).some(({ missingCount }) => missingCount > 0);
  return (
    <>
      <Button {...props} onPress={isIncomplete ? () => setIsAsking(true) : onPress} />
      {isAsking && (
        <SerialNumberSheet
          field={field}
          confirmLabel={props.label}
          laterLabel={`${verb} now, add it later`}
          onConfirm={onPress}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
