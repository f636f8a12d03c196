export { CancelDatesSheet } from './components/CancelDatesSheet';
export { ChangeOptions } from './components/ChangeOptions';
export { NewHomeSheet } from './components/NewHomeSheet';
export { OpenProposal } from './components/OpenProposal';
export { ProposalPill } from './components/ProposalPill';
export { isSameAddress } from './changeWords';
