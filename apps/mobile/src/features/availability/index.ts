export { UsualWeek } from './components/UsualWeek';
export { weekLines } from './weekHours';
