export { FamilyQuestion, useFamilyQuestion } from './components/FamilyQuestion';
export { FamilyRecord, FamilyRecordStrip } from './components/FamilyRecord';
