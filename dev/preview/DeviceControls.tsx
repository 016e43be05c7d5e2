import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import './previewContract';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

/** Simulates the phone's system around the app. */
export function DeviceControls({
  appWindow,
}: {
  appWindow: Window;
}): ReactElement {
  const { preview } = appWindow;
  const { device } = preview;
  const state = useStore(device);

  function restartApp(launchLink: string | null): void {
    device.setState({ launchLink });
    appWindow.location.reload();
  }

  const sharedPath = state.sharedItems.at(-1)?.path;

  return (
    <aside>
      <h2>Device</h2>
      <Toggle
        label="Offline"
        isOn={!state.isOnline}
        onChange={(isOn) => device.setState({ isOnline: !isOn })}
      />
      <Toggle
        label="On Wi-Fi"
        isOn={state.isUnmetered}
        onChange={(isUnmetered) => device.setState({ isUnmetered })}
      />
      <Toggle
        label="Text size 200%"
        isOn={state.fontScale === 2}
        onChange={(isOn) => device.setState({ fontScale: isOn ? 2 : 1 })}
      />
      <Toggle
        label="Location Services on"
        isOn={state.isLocationEnabled}
        onChange={(isLocationEnabled) => device.setState({ isLocationEnabled })}
      />
      <Toggle
        label="Location granted"
        isOn={state.isLocationGranted}
        onChange={(isLocationGranted) => device.setState({ isLocationGranted })}
      />
      <label>
        Compass heading{' '}
        <input
          type="range"
          max={359}
          value={state.compassReading?.magneticHeading ?? 0}
          onChange={(event) =>
            device.setState({
              compassReading: {
                magneticHeading: event.target.valueAsNumber,
                needsCalibration: false,
              },
            })
          }
        />
      </label>
      <Toggle
        label="Notifications granted"
        isOn={state.notificationPermission === 'granted'}
        onChange={(isOn) =>
          device.setState({
            notificationPermission: isOn ? 'granted' : 'denied',
          })
        }
      />
      <Toggle
        label="Exact alarms granted"
        isOn={state.canScheduleExactly}
        onChange={(canScheduleExactly) =>
          device.setState({ canScheduleExactly })
        }
      />
      <button
        disabled={state.notificationPermission !== 'granted'}
        onClick={() => void preview.emitFakePush()}
      >
        Send a fake push (needs notifications)
      </button>
      <button onClick={() => void device.runBackgroundFetch()}>
        Run a background fetch
      </button>
      <button onClick={() => restartApp(null)}>Restart the app</button>
      <button onClick={preview.pressBack}>Android back button</button>

      <h2>Notifications ({state.scheduledNotifications.length} scheduled)</h2>
      <ul>
        {state.shownNotifications.map(({ id, title, body, link }) => (
          <li key={id}>
            <button onClick={() => device.pressNotification(id)}>
              <strong>{title}</strong> {body}
            </button>
            <button onClick={() => restartApp(link)}>
              Tap with the app closed
            </button>
          </li>
        ))}
      </ul>

      <h2>Last shared and opened</h2>
      <ul>
        <li>{Object.values(state.sharedItems.at(-1) ?? {}).join('\n')}</li>
        <li>
          {sharedPath?.startsWith('blob:') && (
            <a href={sharedPath} target="_blank" rel="noreferrer">
              Open the PDF (removed after a minute)
            </a>
          )}
        </li>
        <li>{state.openedUrls.at(-1)}</li>
      </ul>
    </aside>
  );
}
