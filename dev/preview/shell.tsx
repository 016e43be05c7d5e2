import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';

function Shell(): ReactElement {
  // An iframe keeps its window object across reloads, so a wrapper makes each load a new state.
  const [loaded, setLoaded] = useState<{ appWindow: Window }>();
  return (
    <>
      <iframe
        title="Oulfa"
        src="./app.html"
        allow="autoplay; fullscreen"
        onLoad={(event) =>
          setLoaded({ appWindow: event.currentTarget.contentWindow! })
        }
      />
      {loaded && <DeviceControls appWindow={loaded.appWindow} />}
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Shell />);
