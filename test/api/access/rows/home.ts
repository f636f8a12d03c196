import { any, CLIENT } from '../row';

export default function rows() {
  return { 'GET /me/home': any(CLIENT) };
}
