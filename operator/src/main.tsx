import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { queryClient } from './api/client';
import { App } from './app';
import { ignoreRepeatedPresses } from './lib/repeated-presses';
import './style.css';

ignoreRepeatedPresses();

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queryClient}>
    <Router base="/operator">
      <App />
    </Router>
  </QueryClientProvider>,
);
