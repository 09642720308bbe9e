import { useState, type ReactNode } from 'react';
import type { Action } from '@/data/hooks/use-action';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { CountQuestions, type CountQuestionState } from './count-questions';

interface StockSubmitButtonProps {
  label: string;
  blockedReason: string | undefined;
  /** The title of the sheet that holds the count questions. */
  sheetTitle: string;
  countQuestions: CountQuestionState;
  submit: Action<[]>;
}

/** A form's primary button and its error. It asks any count questions in a sheet, where no list can hide them. */
export function StockSubmitButton({
  label,
  blockedReason,
  sheetTitle,
  countQuestions,
  submit,
}: StockSubmitButtonProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      {!isAsking && <ErrorNotice message={submit.error} />}
      <Button
        label={label}
        blockedReason={blockedReason}
        onPress={countQuestions.questions.length > 0 ? () => setIsAsking(true) : submit.run}
      />
      {isAsking && (
        <Sheet
          title={sheetTitle}
          onClose={() => setIsAsking(false)}
          footer={
            <Button
              label={label}
              blockedReason={blockedReason ?? countQuestions.blockedReason}
              onPress={submit.run}
            />
          }
        >
          <CountQuestions questions={countQuestions.questions} />
          <ErrorNotice message={submit.error} />
        </Sheet>
      )}
    </>
  );
}
