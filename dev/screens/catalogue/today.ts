import { cardRoutes, DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import * as cast from '../../cast';
import type { Catalogue, ConsoleScene } from '../scene';

const catalogue: Catalogue = async ({ stack, desk }) => {
  const operator = await cast.newOperator(stack);
  const counted: ConsoleScene = {
    as: operator,
    path: '/today',
    async act(window) {
      await window.see('Last counted');
      await window.seeNo('Counting now');
    },
  };
  await desk('quiet', counted);

  const [dana, leah, maya, lucia] = await Promise.all([
    cast.newClient(stack),
    cast.newClient(stack, { displayName: 'Leah Goldberg' }),
    cast.newFreeCaregiver(stack),
    cast.newFreeCaregiver(stack, { displayName: 'Lucía Herrera' }),
  ]);
  const inHours = (hours: number): { start: Date } => ({
    start: shifted(stack.clock.now(), hours * HOUR_MS),
  });
  await cast.attendedSession(stack, dana, maya);
  await cast.bookSession(leah, lucia, inHours(8 * 24 + 49));
  await stack.advance(8 * DAY_MS);
  const live = await cast.bookSession(dana, maya, inHours(1));
  await cast.bookSession(leah, lucia, inHours(1));
  await leah.call(cardRoutes.makeDefault, { params: await cast.addCard(leah, 'declines') });
  await cast.postJob(leah, { ...inHours(100), title: 'Sitter for a concert night' });
  const request = await cast.requestBooking(dana, lucia, inHours(75));
  await stack.travelTo(live.start);
  await cast.checkIn(maya, live);
  await stack.advance(40 * MINUTE_MS);

  await desk('live', counted);
  await desk('missed', {
    as: operator,
    path: '/today?list=missed',
    act: (window) => window.text('Can still check in').click(),
  });
  await desk('unsecured', { as: operator, path: '/today?list=unsecured' });
  await desk('request', { as: operator, path: `/today?list=requests&id=${request.id}` });
  await desk('jobs', { as: operator, path: '/today?list=jobs', fetches: true });
};

export default catalogue;
