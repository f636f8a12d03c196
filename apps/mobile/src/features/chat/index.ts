export { useChatTraffic } from './hooks/useChatTraffic';
