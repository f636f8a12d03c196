import { open, operators } from '../row';

export default function rows() {
  const login = { email: 'someone@example.com', password: 'a long enough password' };
  return {
    'POST /operator/sign-in': open({ body: login }),
    'POST /operator/sign-out': operators(),
    'GET /operator/me': operators(),
    'GET /operator/audit-log': operators(),
  };
}
