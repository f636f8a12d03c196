export { InviteSheet } from './components/InviteSheet';
export { JobCard } from './components/JobCard';
export { JobOverview } from './components/JobOverview';
export { OfferDetails } from './components/OfferDetails';
export { OwnJobCard } from './components/OwnJobCard';
export { Prefilled } from './components/Prefilled';
export { LengthField } from './components/WhenFields';
export { firstNeed, type Prefill } from './jobDraft';
export { whenText } from './jobWords';
