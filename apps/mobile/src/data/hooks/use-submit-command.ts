import { useMemo } from 'react';
import { createCommandSubmitter, type SubmitCommand } from '../command-submitter';
import { useClient } from './use-client';

export function useSubmitCommand(): SubmitCommand {
  const client = useClient();
  return useMemo(() => createCommandSubmitter(client), [client]);
}
