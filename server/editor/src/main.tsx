import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/dropzone/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import 'leaflet/dist/leaflet.css';
import './global.css';

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { EditorRoot } from './editor-root';
import { initializeI18n } from './i18n/initialize-i18n';

const container = document.getElementById('root');
if (!container) throw new Error('index.html must contain an element with id "root"');

await initializeI18n();

createRoot(container).render(
  <StrictMode>
    <EditorRoot />
  </StrictMode>,
);
