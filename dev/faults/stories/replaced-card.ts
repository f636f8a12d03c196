import { cardRoutes } from '@tendnest/shared';
import { addCard } from '../../cast';
import { tryHourly, type Story } from '../story';
import { somePair } from '../world';

/** A family's cards start to fail. Sooner or later they add another, and remove the old one. */
export default {
  timesPerHundredSessions: 1.5,
  async play(world, dice): Promise<boolean> {
    const { client } = somePair(world, dice);
    const tap = world.tapsOf(client);
    const old = (await tap.once(() => client.call(cardRoutes.list)))?.items ?? [];
    world.sandbox.turnCardsInto(client.id, dice.pick(['declines', 'captureFails']));
    await world.timeline.pass(dice.pick([2, 20, 50]));
    const isReplaced = await tryHourly(world, () =>
      addCard(client, 'alsoWorks').catch(() => false)
    );
    if (!isReplaced) {
      // They can't sign in, and whatever they owe must still be collectable.
      if (!world.sandbox.books.customers.get(client.id)?.erased)
        world.sandbox.turnCardsInto(client.id, 'works');
      return false;
    }
    for (const { id } of old)
      await tap.maybeTwice(() => client.call(cardRoutes.remove, { params: { id } }));
    return true;
  },
} satisfies Story;
