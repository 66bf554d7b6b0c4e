import type { PreviewFaults } from '@dev/services/createPreviewServices';
import type { ReactElement } from 'react';

type FaultPanelProps = { faults: PreviewFaults };

export function FaultPanel({ faults }: FaultPanelProps): ReactElement {
  return (
    <aside className="preview-panel">
      <h1>Corrente preview</h1>
      <h2>Data</h2>
      <a href="?">Your own</a>
      <a href="?scenario=sample">Sample</a>
      <a href="?scenario=large">10,000 sessions</a>
      <h2>Device</h2>
      <button onClick={() => faults.emitInterruption('focusLoss')}>
        Incoming call
      </button>
      <button onClick={() => faults.emitInterruption('headphonesDisconnected')}>
        Headphones unplugged
      </button>
      <label>
        <input
          type="checkbox"
          onChange={event => faults.setWriteFailure(event.target.checked)}
        />
        Writes fail
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => faults.setPermissionDenied(event.target.checked)}
        />
        Notifications refused
      </label>
      <p>Escape is Android’s back button.</p>
    </aside>
  );
}
