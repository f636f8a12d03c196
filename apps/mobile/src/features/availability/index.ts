export { UsualWeek } from './components/UsualWeek';
export { otherZoneName, weekLines } from './weekHours';
