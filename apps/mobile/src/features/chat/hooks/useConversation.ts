import type { UseQueryResult } from '@tanstack/react-query';
import type { Person, UnderWay } from '@tendnest/shared';
import { useMe } from '@/services';
import { useCaregiverProfile } from '@/services/api/endpoints/caregivers';
import { useThread, useThreads } from '@/services/api/endpoints/chat';

interface Conversation {
  person: Person;
  canSend: boolean;
  /** The two have no thread, so the client's first message is an enquiry. */
  isNew: boolean;
  underWay?: UnderWay | null;
}

/** There is none until `awaited` has loaded, or for a caregiver whom the family has not approached. */
export function useConversation(personId: string): {
  conversation?: Conversation;
  awaited: UseQueryResult;
} {
  const isClient = useMe().role === 'client';
  const read = useThread({ params: { personId } });
  // What the list of chats knows opens this one at once, and without a connection.
  const listed = useThreads({}, { enabled: false }).data?.items.find(
    ({ person }) => person.id === personId
  );
  const thread = read.data?.thread ?? listed;
  const isNew = isClient && !thread && read.data !== undefined;
  const profile = useCaregiverProfile({ params: { id: personId } }, { enabled: isNew });

  function conversation(): Conversation | undefined {
    if (thread) return { ...thread, isNew, underWay: read.data?.underWay };
    // The profile just read opens it too, unless only a thread would let the client write.
    const person = isClient ? profile.data : undefined;
    if (!person || (person.paused && !isNew)) return undefined;
    return { person, canSend: !person.paused, isNew };
  }

  return { conversation: conversation(), awaited: isNew ? profile : read };
}
