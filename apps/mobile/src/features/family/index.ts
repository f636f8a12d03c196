export { NeedFields, usualDependantIds } from './components/NeedFields';
export { dependantsText } from './dependantWords';
