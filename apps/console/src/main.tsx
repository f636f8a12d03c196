import './api/validation';
import { QueryClientProvider } from '@tanstack/react-query';
import { palettes, type ColourName } from '@tendnest/shared';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { queryClient } from './api/client';
import { Console } from './shell/Console';
import './styles/base.css';
import './styles/controls.css';
import './styles/layout.css';

for (const name of Object.keys(palettes.light) as ColourName[]) {
  const colour = `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`;
  document.documentElement.style.setProperty(`--${name}`, colour);
}

createRoot(document.getElementById('console') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/console">
        <Console />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>
);
