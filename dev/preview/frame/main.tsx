import { createRoot } from 'react-dom/client';
import { followServerClock } from '../server-clock';
import { control } from './controls';
import { Panel, type Choices } from './Panel';
import { reloadAfterEachBuild } from './reload';

const [choices, clockOffset] = await Promise.all([
  control<Choices>('choices'),
  followServerClock(),
]);
const panel = document.getElementById('panel');
if (panel) createRoot(panel).render(<Panel choices={choices} clockOffset={clockOffset} />);
await reloadAfterEachBuild();
