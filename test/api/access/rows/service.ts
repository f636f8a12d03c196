import { open, operators } from '../row';

export default function rows() {
  return {
    'GET /health': open(),
    'GET /ready': open(),
    'GET /openapi.json': open(),
    'GET /deployment': open(),
    'GET /operator/delivery-faults': operators(),
  };
}
