export { UsualWeek } from './components/UsualWeek';
