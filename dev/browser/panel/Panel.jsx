import {FORMATS} from '@gyeol/domain/format';
import {useEffect, useState} from 'react';
import {SESSION_ENTRY} from '../../../src/store/sagas/sessions.js';
import {keychain} from '../stand-ins/keychain.js';
import {
  arePermissionsDenied,
  denyPermissions,
} from '../stand-ins/permissions.js';
import {tellApp} from './panel-channel.js';

const POLL_EVERY = 1500;
const CLOCK_STEPS = {
  '+30 min': 30,
  '+3 h': 180,
  '+1 day': 1440,
  '+1 week': 10080,
};

async function ask(apiUrl, path, body) {
  const response = await fetch(
    `${apiUrl}/dev${path}`,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  return response.json();
}

function Checkbox({label, isOn, onChange}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function Panel({apiUrl}) {
  const [state, setState] = useState(null);
  useEffect(() => {
    const refresh = () =>
      ask(apiUrl, '/panel').then(setState, () => setState(null));
    refresh();
    const timer = setInterval(refresh, POLL_EVERY);
    return () => clearInterval(timer);
  }, [apiUrl]);

  async function signIn(email) {
    await keychain.set(
      SESSION_ENTRY,
      JSON.stringify(await ask(apiUrl, '/sign-in', {email})),
    );
    tellApp('signedIn');
  }

  async function advance(advanceMinutes) {
    setState({...state, ...(await ask(apiUrl, '/clock', {advanceMinutes}))});
    tellApp('clockMoved');
  }

  if (!state) {
    return <h2>Waiting for the server…</h2>;
  }
  const setIdentity = identity => ask(apiUrl, '/stand-ins', {identity});

  return (
    <>
      <h2>Sign in as</h2>
      {state.accounts.map(({email, displayName, label}) => (
        <button
          key={email}
          onClick={() => signIn(email)}>{`${displayName} · ${label}`}</button>
      ))}

      <h2>Clock</h2>
      <p>{`${FORMATS.en.dayTime(state.now)} in Korea`}</p>
      {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
        <button key={label} onClick={() => advance(minutes)}>
          {label}
        </button>
      ))}

      <h2>Identity check</h2>
      <label>
        Birth date
        <input
          type="date"
          defaultValue={state.identity.birthDate}
          onChange={event => setIdentity({birthDate: event.target.value})}
        />
      </label>
      <label>
        The agency
        <select
          defaultValue={state.identity.mode}
          onChange={event => setIdentity({mode: event.target.value})}>
          <option value="normal">answers</option>
          <option value="slow">is slow</option>
          <option value="refuse">refuses</option>
        </select>
      </label>
      <Checkbox
        label="The same person each time"
        isOn={state.identity.verificationId !== ''}
        onChange={isOn =>
          setIdentity({verificationId: isOn ? 'same-person' : ''})
        }
      />

      <h2>Other stand-ins</h2>
      <Checkbox
        label="AI previews fail"
        isOn={state.preview.fails}
        onChange={fails => ask(apiUrl, '/stand-ins', {preview: {fails}})}
      />
      <Checkbox
        label="Camera and gallery are denied"
        isOn={arePermissionsDenied()}
        onChange={denyPermissions}
      />

      <h2>Mailbox</h2>
      {state.mail.length === 0 && <p>Nothing has been sent yet.</p>}
      {state.mail.map(({to, subject, text, attachments}, index) => (
        <details key={`${index}${subject}`}>
          <summary>
            {subject}
            <br />
            <small>{to}</small>
          </summary>
          {[
            text,
            ...attachments.map(({filename}) => `Attached: ${filename}`),
          ].join('\n')}
        </details>
      ))}
    </>
  );
}
