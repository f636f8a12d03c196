import { at, operators } from '../row';

export default function rows({ things: { job } }) {
  return {
    'GET /operator/today': operators(),
    'GET /operator/today/sessions': operators(),
    'GET /operator/today/jobs': operators(),
    'GET /operator/today/weeks': operators(),
    'GET /operator/jobs/:id': operators(at(job)),
  };
}
