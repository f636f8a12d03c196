export { BookingCardRow } from './components/BookingCardRow';
export { CardChooser } from './components/CardChooser';
export { DebtBanner } from './components/DebtBanner';
export { FirstCardButton } from './components/FirstCardButton';
export { MoneyCard } from './components/MoneyCard';
export { PaymentOutcomePanel } from './components/PaymentOutcomePanel';
export { useChosenCard } from './hooks/useChosenCard';
