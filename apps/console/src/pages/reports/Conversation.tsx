import { useMutation } from '@tanstack/react-query';
import {
  CONVERSATION_REACH,
  conversationRoutes,
  countText,
  dayAndTimeText,
  type RouteReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { call } from '@/api/client';
import { AuthorisedFile, Button, Pill, Quote, Section } from '@/kit';
import { toast } from '@/kit/Toasts';

type Excerpt = RouteReply<typeof conversationRoutes.ofReport>;

interface Props {
  route: keyof typeof conversationRoutes;
  id: string;
  /** The session's, so that messages can be held against its times. */
  timeZone?: string;
}

function Messages({ excerpt, timeZone }: { excerpt: Excerpt; timeZone?: string }): ReactElement {
  const { messages, earlier, later } = excerpt;
  if (messages.length === 0)
    return <p className="secondary">They have not written to each other.</p>;
  return (
    <>
      {earlier > 0 && <p className="caption">{countText(earlier, 'earlier message')} not shown</p>}
      {messages.map(({ id, senderName, sentAt, text, imageUrl, removed, reported }) => (
        <div key={id}>
          <p className="caption">
            <strong>{senderName}</strong> · {dayAndTimeText(sentAt, timeZone)}{' '}
            {reported && <Pill tone="error">Reported</Pill>}
          </p>
          {removed && <p className="secondary">Removed, or erased with their account.</p>}
          {text && <Quote>{text}</Quote>}
          {imageUrl && <AuthorisedFile url={imageUrl} label={`Photo from ${senderName}`} />}
        </div>
      ))}
      {later > 0 && <p className="caption">{countText(later, 'later message')} not shown</p>}
    </>
  );
}

/** Each reading is logged, so it is asked for by a click and never reloaded by itself. */
export function Conversation({ route, id, timeZone }: Props): ReactElement {
  const { data, isPending, mutate } = useMutation({
    mutationFn: () => call(conversationRoutes[route], { params: { id } }),
    onError: ({ message }) => toast(message, 'error'),
    gcTime: 0,
  });
  return (
    <Section title="Their chat">
      {data ? (
        <Messages excerpt={data} timeZone={timeZone} />
      ) : (
        <div className="row">
          <Button shortcut="m" busy={isPending} onClick={() => mutate()}>
            Read their messages
          </Button>
          <p className="caption">
            Up to {CONVERSATION_REACH} before and after. Your reading is logged.
          </p>
        </div>
      )}
    </Section>
  );
}
