import { useQuery } from '@tanstack/react-query';

import { useUserServices } from '../context/SessionContext';
import { messageKeys } from '../services/messages/messageKeys';
import { getUserStorageKey } from '../services/session/sessionStorage';
import { createStoredValue } from '../services/storedValue';

interface MessageDraft {
  /** Undefined until the stored draft has been read. */
  draft: string | undefined;
  saveDraft: (text: string) => void;
}

/** The text that the user has typed in a thread and not sent. It survives a relaunch. */
export function useMessageDraft(threadId: string): MessageDraft {
  const { userId, queryClient } = useUserServices();
  const queryKey = messageKeys.draft(threadId);
  const storedDraft = createStoredValue<string>({
    key: getUserStorageKey(userId, `messageDraft.${threadId}`),
    version: 1,
  });
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: storedDraft.read,
    staleTime: 'static',
    // The offline cache is written with a delay and evicts old entries.
    meta: { persist: false },
  });

  function saveDraft(text: string): void {
    queryClient.setQueryData(queryKey, text);
    void (text === '' ? storedDraft.remove() : storedDraft.write(text));
  }

  return { draft: isPending ? undefined : (data ?? ''), saveDraft };
}
