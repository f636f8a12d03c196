export { VisitReport } from './components/VisitReport';
