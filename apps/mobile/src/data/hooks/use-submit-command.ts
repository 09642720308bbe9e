import type { CountQuestion } from '@fti/domain/ledger/count-questions';
import { atom, useSetAtom } from 'jotai';
import { useCallback, useMemo } from 'react';
import { createCommandSubmitter, type SubmitCommand } from '../command-submitter';
import type { AskCountQuestions } from '../count-answers';
import { CancelledError } from '../errors';
import { useClient } from './use-client';

export interface CountPrompt {
  questions: CountQuestion[];
  /** Takes the questions that were answered with yes. */
  submitAnswers: (confirmedQuestions: CountQuestion[]) => void;
  cancel: () => void;
}

/** The count questions that a submitted command is waiting for. `CountQuestionSheet` shows them. */
export const countPromptAtom = atom<CountPrompt | undefined>(undefined);

export function useAskCountQuestions(): AskCountQuestions {
  const setPrompt = useSetAtom(countPromptAtom);
  return useCallback(
    (questions) =>
      new Promise<CountQuestion[]>((resolve, reject) =>
        setPrompt({ questions, submitAnswers: resolve, cancel: () => reject(new CancelledError()) }),
      ).finally(() => setPrompt(undefined)),
    [setPrompt],
  );
}

export function useSubmitCommand(): SubmitCommand {
  const client = useClient();
  const askQuestions = useAskCountQuestions();
  return useMemo(() => createCommandSubmitter(client, askQuestions), [client, askQuestions]);
}
