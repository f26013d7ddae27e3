import '@fontsource/barlow/400.css';
import '@fontsource/barlow/600.css';
import '@fontsource/barlow/700.css';
import { createRoot } from 'react-dom/client';

import { OrganizerPage } from './OrganizerPage';
import { readRecord } from './storage/organizerDatabase';
import './styles/base.css';
import './styles/printSetup.css';
import './styles/results.css';
import './styles/sheets.css';
import { applyThemeVariables } from './styles/themeVariables';
import { StorageFailureView } from './views/StorageFailureView';

applyThemeVariables(document.documentElement);
const root = createRoot(document.getElementById('root') as HTMLElement);

Promise.all([readRecord('event'), readRecord('printSetup')]).then(
  ([event, printSetup]) => root.render(<OrganizerPage initialRecords={{ event, printSetup }} />),
  (error: unknown) => {
    console.error(error);
    root.render(<StorageFailureView />);
  },
);
