import { type ReactNode, useState } from 'react';

import { PORTS } from '../../config';
import { DeviceToggle } from './DeviceToggle';

interface AppSectionProps {
  onRestart: () => void;
  onOpenPath: (path: string) => void;
}

function reinstallApp(): void {
  localStorage.clear();
  location.assign('/');
}

export function AppSection({ onRestart, onOpenPath }: AppSectionProps): ReactNode {
  const [link, setLink] = useState('');
  return (
    <section>
      <h2>Device</h2>
      <DeviceToggle label="Airplane mode" field="isOffline" />
      <form className="row" action={() => onOpenPath(link.trim().replace(/^(cabot:)?\/*/, '/'))}>
        <input
          aria-label="Deep link"
          placeholder="cabot://…"
          required
          value={link}
          onChange={(event) => setLink(event.target.value)}
        />
        <button>Open</button>
      </form>
      <div className="wrap">
        <button onClick={onRestart}>Restart</button>
        <button onClick={reinstallApp}>Reinstall</button>
        <a href={`http://${location.hostname}:${PORTS.inbox}`} target="_blank" rel="noreferrer">
          Mail inbox
        </a>
      </div>
    </section>
  );
}
