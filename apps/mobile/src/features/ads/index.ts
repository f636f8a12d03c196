export { AdSlot } from './components/AdSlot';
