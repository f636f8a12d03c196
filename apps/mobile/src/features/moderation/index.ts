export { SafetyMenu } from './components/SafetyMenu';
