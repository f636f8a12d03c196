export { ProfileProgress } from './components/ProfileProgress';
