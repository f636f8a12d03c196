export { CareSheet } from './components/CareSheet';
export { NeedFields, usualDependantIds } from './components/NeedFields';
