export { cachedCard } from './cachedCard';
export { FavouriteButton } from './components/FavouriteButton';
export { badgesOf, CaregiverRating, careTypesText } from './components/CaregiverMarks';
export { filterQuery } from './filters';
export { searchedFor } from './store';
export { searchForTime } from './searchForTime';
