import { open, operators } from '../row';

export default function rows() {
  const login = { email: 'someone@example.com', password: 'a long enough password' };
  return {
    'POST /operator/sign-in': open({ body: login }),
    'POST /operator/sign-out': operators(),
    'GET /operator/me': operators(),
    'POST /operator/second-factor-keys': operators(),
    'PUT /operator/me/second-factor': operators({
      body: { secret: 'A'.repeat(32), code: '123456', password: login.password },
    }),
    'GET /operator/audit-log': operators(),
  };
}
