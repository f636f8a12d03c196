import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tendnest/shared';
import { useEffect, useState, type ReactElement } from 'react';
import type { DevicePosition, LocationAccess } from '../twins/device';
import {
  advanceClock,
  deviceSettings,
  openInApp,
  restartApp,
  setDevice,
  switchLogin,
} from './controls';

export interface Choices {
  logins: string[];
  places: (DevicePosition & { label: string })[];
  links: { label: string; url: string }[];
}

const CLOCK_STEPS = {
  '5 min': 5 * MINUTE_MS,
  '30 min': 30 * MINUTE_MS,
  '1 h': HOUR_MS,
  '1 day': DAY_MS,
};

const LOCATION_ACCESS: Record<LocationAccess, string> = {
  unasked: 'Allow when asked',
  refusing: 'Refuse when asked',
  precise: 'Precise',
  approximate: 'Approximate only',
  blocked: 'Refused',
};

function Position({ places }: Pick<Choices, 'places'>): ReactElement {
  const [{ position, locationAccess }] = useState(deviceSettings);
  const [typed, setTyped] = useState(position ? `${position.lat}, ${position.lng}` : '');

  function moveTo(text: string): void {
    setTyped(text);
    const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);
    setDevice({ position: Number.isNaN(lat + lng) ? null : { lat, lng } });
  }

  return (
    <section>
      <h2>Position</h2>
      <select aria-label="Place" value={typed} onChange={({ target }) => moveTo(target.value)}>
        <option value="">Somewhere else</option>
        {places.map(({ label, lat, lng }) => (
          <option key={label} value={`${lat}, ${lng}`}>
            {label}
          </option>
        ))}
      </select>
      <label>
        Latitude, longitude
        <input
          type="text"
          placeholder="No fix"
          value={typed}
          onChange={({ target }) => moveTo(target.value)}
        />
      </label>
      <label>
        Location permission
        <select
          defaultValue={locationAccess}
          onChange={({ target }) => setDevice({ locationAccess: target.value as LocationAccess })}
        >
          {Object.entries(LOCATION_ACCESS).map(([access, label]) => (
            <option key={access} value={access}>
              {label}
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}

function Hardware(): ReactElement {
  const [{ online = true, textScale = 1 }] = useState(deviceSettings);
  return (
    <section>
      <h2>Phone</h2>
      <div className="row">
        <label>
          <input
            type="checkbox"
            defaultChecked={!online}
            onChange={({ target }) => setDevice({ online: !target.checked })}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={textScale > 1}
            onChange={({ target }) => {
              setDevice({ textScale: target.checked ? 2 : 1 });
              restartApp();
            }}
          />
          Double the text
        </label>
      </div>
      <label>
        Open a link from the inbox
        <input
          type="text"
          placeholder="Paste it here"
          value=""
          onChange={({ target }) => openInApp(target.value)}
        />
      </label>
      <button onClick={restartApp}>Restart the app</button>
    </section>
  );
}

interface PanelProps {
  choices: Choices;
  clockOffset(): number;
}

export function Panel({ choices, clockOffset }: PanelProps): ReactElement {
  const [failure, setFailure] = useState('');
  const [now, setNow] = useState(() => Date.now() + clockOffset());
  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now() + clockOffset()), 500);
    return () => clearInterval(ticker);
  }, [clockOffset]);

  function attempt(work: Promise<unknown>): void {
    setFailure('');
    work.catch((error: Error) => setFailure(error.message));
  }

  return (
    <>
      <h1>Tendnest preview</h1>
      <p className="row">
        {choices.links.map(({ label, url }) => (
          <a key={url} href={url} target="_blank">
            {label}
          </a>
        ))}
      </p>
      {failure && <p role="alert">{failure}</p>}
      <section>
        <h2>Test login</h2>
        <select
          aria-label="Test login"
          value=""
          onChange={({ target }) => attempt(switchLogin(Number(target.value)))}
        >
          <option value="">Switch to…</option>
          {choices.logins.map((label, index) => (
            <option key={label} value={index}>
              {label}
            </option>
          ))}
          <option value={-1}>Nobody (a new install)</option>
        </select>
      </section>
      <section>
        <h2>Clock</h2>
        <p>{new Date(now).toLocaleString(undefined, { dateStyle: 'full', timeStyle: 'short' })}</p>
        <div className="row">
          {Object.entries(CLOCK_STEPS).map(([label, milliseconds]) => (
            <button key={label} onClick={() => attempt(advanceClock(milliseconds))}>
              +{label}
            </button>
          ))}
        </div>
      </section>
      <Position places={choices.places} />
      <Hardware />
    </>
  );
}
