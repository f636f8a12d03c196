export { cachedCard } from './cachedCard';
export { FavouriteButton } from './components/FavouriteButton';
export { badgesOf, CaregiverRating } from './components/CaregiverMarks';
