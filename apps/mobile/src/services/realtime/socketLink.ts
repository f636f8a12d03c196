import { SECOND_MS, type SocketAnswer } from '@tendnest/shared';
import { io } from 'socket.io-client';
import { onServer, renewAccess } from '../api/client';
import { recheckConnection, useConnection } from '../device/connection';
import { currentTokens } from '../storage/signIn';
import type { OpenLink } from './link';

const RETRY_MS = 5 * SECOND_MS;

export const openSocketLink: OpenLink = ({ connected, redialling, heard }) => {
  let token: string | undefined;
  let isClosed = false;
  const socket = io(onServer('/'), {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    auth: (present) => {
      token = currentTokens()?.accessToken;
      present({ token });
    },
  });

  // A socket can take most of a minute to notice that its network has gone, so it is told.
  function followConnection(): void {
    if (isClosed || !useConnection.getState().isOnline) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  async function reconnectRenewed(): Promise<void> {
    socket.disconnect();
    redialling();
    const [renewal] = await Promise.allSettled([renewAccess(token)]);
    if (renewal.status === 'fulfilled') followConnection();
  }

  socket.onAny(heard);
  socket.on('connect', connected);
  socket.on('connect_error', ({ data }: Error & { data?: { status: number } }) => {
    if (data?.status === 401) void reconnectRenewed();
  });
  socket.on('disconnect', (reason) => {
    // The server hangs up when it ends a sign-in; knocking again is how the phone finds that out.
    if (reason === 'io server disconnect') followConnection();
    else if (reason !== 'io client disconnect') recheckConnection();
  });

  // Socket.IO retries a dropped line by itself, but not one that the server turned away.
  const retries = setInterval(followConnection, RETRY_MS);
  const stopFollowing = useConnection.subscribe(followConnection);
  followConnection();

  return {
    async ask(name, body) {
      if (!socket.connected) throw new Error('The socket is not connected.');
      const answer: SocketAnswer<unknown> = await socket
        .timeout(15 * SECOND_MS)
        .emitWithAck(name, body);
      // The server judges each request by the token of the handshake, which expires.
      if (!answer.ok && answer.status === 401) void reconnectRenewed();
      return answer;
    },
    close() {
      isClosed = true;
      clearInterval(retries);
      stopFollowing();
      socket.disconnect();
    },
  };
};
