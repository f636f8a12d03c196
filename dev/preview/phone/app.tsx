import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { device } from '../twins/device';
import { goTo, whereabouts } from '../twins/navigation';
import { socketPush } from './socket-push';

createRoot(document.getElementById('app') as HTMLElement).render(
  <App serverUrl={location.origin} pushGateway={socketPush} />
);

window.phone = { device, go: goTo, whereabouts };
