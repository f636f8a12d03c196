export { ReviewPrompt } from './components/ReviewPrompt';
export { ReviewsOverview } from './components/ReviewsOverview';
