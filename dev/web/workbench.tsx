import type {Mail} from '@choba/server/support/mailer';
import {useEffect, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {keepCredentials} from '../../src/services/credentials';
import type {FilerCard} from '../panelApi';
import {API_URL, browserKeychain} from './device/keychain';
import './workbench.css';

const POLL_MS = 1500;

export function mount(root: HTMLElement): void {
  createRoot(root).render(<Workbench />);
}

function Workbench() {
  const [{filers, mail}, setPanel] = useState<{filers: FilerCard[]; mail: Mail[]}>({
    filers: [],
    mail: [],
  });
  const [preparing, setPreparing] = useState<string | null>(null);
  const [failure, setFailure] = useState('');

  useEffect(() => {
    const refresh = () =>
      fetch('/panel')
        .then(reply => reply.json())
        .then(setPanel, () => setFailure('The dev server has stopped.'));
    void refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  async function signInAs(id: string) {
    setPreparing(id);
    const reply = await fetch(`/panel/filers/${id}`, {method: 'POST'});
    setFailure(reply.ok ? '' : await reply.text());
    if (reply.ok) {
      await keepCredentials(browserKeychain, {...(await reply.json()), serverUrl: API_URL});
    }
    setPreparing(null);
  }

  return (
    <main className="workbench" lang="en">
      <div className="phone">
        {preparing ? <p>Preparing {preparing}…</p> : <iframe title="Choba" src="/" />}
      </div>
      <aside>
        <h1>Choba development</h1>
        <h2>Sign in as a sample filer</h2>
        {filers.map(({id, name, story}) => (
          <button key={id} disabled={preparing !== null} onClick={() => signInAs(id)}>
            <b>{id}</b> {name}
            <small>{story}</small>
          </button>
        ))}
        {failure && <p role="alert">{failure}</p>}
        <h2>Caught mail</h2>
        {mail.length === 0 && <p>None yet. Sign up with any address, and its code shows here.</p>}
        {mail.map(({to, subject, text}, n) => (
          <details key={mail.length - n}>
            <summary>
              <b>{text.match(/\d{6}/)}</b> {to}
              <small>{subject}</small>
            </summary>
            <pre>{text}</pre>
          </details>
        ))}
      </aside>
    </main>
  );
}
