import { useEffect, useState, type ReactElement } from 'react';

import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';
import { usePreviewState } from './previewState';
import { loadScenarioFromUrl } from './scenarios/loadScenario';
import { loadFonts } from './standIns/fonts';

export function PreviewPage(): ReactElement {
  const launchCount = usePreviewState((state) => state.launchCount);
  const [startupMessage, setStartupMessage] = useState<string | null>('Loading the preview…');

  useEffect(() => {
    Promise.all([loadFonts(), loadScenarioFromUrl()]).then(
      () => setStartupMessage(null),
      (error: unknown) => setStartupMessage(String(error)),
    );
  }, []);

  if (startupMessage) return <main className="preview">{startupMessage}</main>;
  return (
    <main className="preview">
      <PhoneFrame key={launchCount} />
      <ControlPanel />
    </main>
  );
}
