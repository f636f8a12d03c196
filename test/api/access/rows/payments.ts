import { any, at, CLIENT, only, open } from '../row';

export default function rows({ things }) {
  const { past } = things;
  return {
    'GET /payment-return': open(),
    'GET /cards': any(CLIENT),
    'POST /card-setups': any(CLIENT),
    'POST /card-setups/:id/check': only(CLIENT, at(things.cardSetup)),
    'PUT /cards/:id/default': only(CLIENT, at(things.card)),
    'DELETE /cards/:id': only(CLIENT, at(things.card)),
    'GET /payments': any(CLIENT),
    'GET /payments/:id': only(CLIENT, at(past)),
    'POST /payments/:id/retry': only(CLIENT, at(past)),
    'POST /payments/:id/check': only(CLIENT, at(past)),
  };
}
