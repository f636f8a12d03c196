export { cachedCard } from './cachedCard';
export { FavouriteButton } from './components/FavouriteButton';
export { badgesOf, CaregiverRating, careTypesText } from './components/CaregiverMarks';
export { searchedFor } from './store';
