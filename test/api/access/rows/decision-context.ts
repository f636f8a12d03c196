import { at, operators } from '../row';

export default function rows({ owners: { caregiver }, things }) {
  return {
    'GET /operator/members/:id/suspension': operators(at(caregiver)),
    'POST /operator/reports/:id/conversation': operators(at(things.report)),
    'POST /operator/disputes/:id/conversation': operators(at(things.dispute)),
  };
}
