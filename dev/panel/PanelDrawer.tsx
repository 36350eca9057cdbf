import { useState, type ReactElement } from 'react';
import type { Simulator } from '../fakes/simulator';
import { DevPanel } from './DevPanel';
import { PanelIcon } from './PanelIcon';

/** The panel at phone width. Its handle is narrower than the screens' padding. */
export function PanelDrawer({ simulator }: { simulator: Simulator }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);
  return (
    <aside
      className="dev-ui"
      aria-label="Dev panel"
      onMouseDown={(event) => event.preventDefault()}
    >
      {isOpen ? (
        <>
          <div className="dev-backdrop" onClick={closeDrawer} />
          <div className="dev-drawer">
            <div className="dev-card-header">
              <h1>Dev panel</h1>
              <button
                className="dev-icon-button"
                aria-label="Close the dev panel"
                onClick={closeDrawer}
              >
                <PanelIcon name="close" size={20} />
              </button>
            </div>
            <DevPanel simulator={simulator} onAction={closeDrawer} />
          </div>
        </>
      ) : (
        <button
          className="dev-handle"
          aria-label="Open the dev panel"
          onClick={() => setIsOpen(true)}
        />
      )}
    </aside>
  );
}
