import { disputeOperatorRoutes, moneyOperatorRoutes, sessionRoutes } from '@tendnest/shared';
import { about } from './bookings';
import { concernsAbout } from './parties';

/** What an operator can do to a session's money. Each waits for what follows at the provider. */
export function moneyDesk(stack, operator) {
  const call = (route, request) => operator.call(route, request).finally(() => stack.settle());
  const concernOf = async (member, wanted) =>
    (await concernsAbout(operator, member)).find(({ kind }) => kind === wanted);
  return {
    refund: (session, amount) =>
      call(sessionRoutes.refund, about(session, { amount, reason: 'Goodwill' })),
    decide: (dispute, outcome, returned?) =>
      call(
        disputeOperatorRoutes.decide,
        about(dispute, { outcome, returned, note: 'Both were heard.' })
      ),
    writeOff: async (client) =>
      call(
        moneyOperatorRoutes.writeOff,
        about(await concernOf(client, 'debt'), { reason: 'No answer' })
      ),
    resendRefund: async (client) =>
      call(moneyOperatorRoutes.retry, about(await concernOf(client, 'failed_refund'))),
  };
}

export const linesOf = ({ lines }) => lines.map(({ kind, amount }) => `${kind} ${amount}`);
