import '@fontsource/amiri/arabic-400.css';
import '@fontsource/readex-pro/latin-ext-400.css';
import '@fontsource/readex-pro/latin-400.css';
import '@fontsource/readex-pro/latin-ext-500.css';
import '@fontsource/readex-pro/latin-500.css';
import '@fontsource/readex-pro/latin-ext-600.css';
import '@fontsource/readex-pro/latin-600.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { ignoreDoubleClicks } from './ignoreDoubleClicks';

ignoreDoubleClicks();

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
