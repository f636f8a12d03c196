export { cachedCard } from './cachedCard';
export { FavouriteButton } from './components/FavouriteButton';
