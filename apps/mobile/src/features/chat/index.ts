export { MessageButton } from './components/MessageButton';
export { useChatTraffic } from './hooks/useChatTraffic';
