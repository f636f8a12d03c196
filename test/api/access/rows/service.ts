import { any, MEMBER, open, operators } from '../row';

export default function rows() {
  return {
    'GET /health': open(),
    'GET /ready': open(),
    'GET /openapi.json': open(),
    'GET /deployment': open(),
    'POST /me/write-check': any(MEMBER, { body: { key: 'never-used' } }),
    'GET /operator/delivery-faults': operators(),
  };
}
