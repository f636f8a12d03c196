import { at, operators } from '../row';

const readsChat = (matter) => ({ ...operators(at(matter)), showsOperators: ['alarm code'] });

export default function rows({ owners: { caregiver }, things }) {
  return {
    'GET /operator/members/:id/suspension': operators(at(caregiver)),
    'POST /operator/reports/:id/conversation': readsChat(things.report),
    'POST /operator/disputes/:id/conversation': readsChat(things.dispute),
  };
}
