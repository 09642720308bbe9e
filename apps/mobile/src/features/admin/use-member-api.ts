import type { MemberDirectory } from '@fti/domain/wire/members';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClient } from '@/data/hooks/use-client';
import { useServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';

const DIRECTORY_PATH = '/api/members';
const DIRECTORY_FILTER = { queryKey: [DIRECTORY_PATH] };
const MAIL_POLL_INTERVAL_MS = 2000;

/** Polls while a mail is unsent, because its delivery changes no synced row. */
export function useMemberDirectory(): ServerQuery<MemberDirectory> {
  const queryClient = useQueryClient();
  const directory = useServerQuery<MemberDirectory>(DIRECTORY_PATH);
  const hasUnsentMail = directory.data?.invitations.some((invitation) => invitation.sent_at === null);
  useEffect(() => {
    if (!hasUnsentMail) return undefined;
    const timer = setInterval(
      () => void queryClient.invalidateQueries(DIRECTORY_FILTER, { cancelRefetch: false }),
      MAIL_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasUnsentMail, queryClient]);
  return directory;
}

/** Returns a function that posts a change to members or invitations, and resolves once the screens show it. */
export function usePostMemberChange(): (path: string, body?: object) => Promise<void> {
  const { api, sync } = useClient();
  const queryClient = useQueryClient();
  return async (path, body = {}) => {
    // The change can name a location that is still in the outbox.
    await sync.synchronize();
    await api.request(path, { json: body });
    await sync.synchronize();
    await queryClient.invalidateQueries(DIRECTORY_FILTER);
  };
}
