import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, meRoutes, newMessageEvent, SECOND_MS } from '@tendnest/shared';
import { applyTo, openSocket, postJob, sendMessage, type Member } from '../cast';
import { Visitor } from '../http';
import { newPair, type Pair, type World } from './world';

const PATIENCE_MS = 30 * SECOND_MS;

/** Two people, in no other story, who can write to each other. */
export async function newCorrespondents(world: World): Promise<Pair> {
  const pair = await newPair(world);
  const start = new Date(world.timeline.now + 20 * DAY_MS);
  await applyTo(pair.caregiver, await postJob(pair.client, { start }));
  return pair;
}

async function atServer(url: string, member: Member): Promise<Visitor> {
  // Any signed-in request renews a token that has lapsed.
  await member.call(meRoutes.read);
  return new Visitor(url, member.accessToken);
}

/** A socket on each server, open since before the crash, must hear what each is sent after it. */
export async function checkLiveEventsAcross(
  world: World,
  { client, caregiver }: Pair,
  crash: () => Promise<void>
): Promise<void> {
  const { urls } = world.fleet;
  const tap = world.tapsOf();
  const sockets = await Promise.all(
    urls.map((url) => tap.once(async () => openSocket(await atServer(url, caregiver))))
  );
  await crash();
  const texts = await Promise.all(
    urls.map(async (url, place) => {
      const text = `Sent through server ${place + 1}`;
      await tap.once(async () => sendMessage(await atServer(url, client), caregiver, text));
      return text;
    })
  );
  const unheard = (): string[] =>
    sockets.flatMap((socket) =>
      texts.filter((sent) => !socket?.heard(newMessageEvent).some(({ text }) => text === sent))
    );
  const giveUpAt = Date.now() + PATIENCE_MS;
  while (unheard().length > 0 && Date.now() < giveUpAt) await pause(50);
  world.record.findings.push(['liveEventsLost', unheard().length, 'after a database crash']);
  for (const socket of sockets) socket?.close();
}
