import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import { READY_EVENT } from './previewContract';

const root = createRoot(document.getElementById('controls')!);

window.addEventListener(READY_EVENT, (event) =>
  root.render(
    <DeviceControls appWindow={(event as CustomEvent<Window>).detail} />,
  ),
);

// The app loads only now, so that its event cannot precede the listener.
document.querySelector('iframe')!.src = './app.html';
