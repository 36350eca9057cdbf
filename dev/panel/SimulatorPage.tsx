import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { Logo } from '../../src/components/Logo';
import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { DEV_API_URL } from '../apiBaseUrl';
import type { Simulator } from '../fakes/simulator';
import { DevPanel } from './DevPanel';
import { PanelIcon } from './PanelIcon';
import { PhoneFrame } from './PhoneFrame';
import { getSecondOriginUrl } from './secondOrigin';
import './simulator-page.css';

/** The page of a wide window: a short guide, the phone and the panel. */
export function SimulatorPage(): ReactElement {
  useFonts(FONT_ASSETS);
  const [simulator, setSimulator] = useState<Simulator>();
  return (
    <div className="dev-ui dev-page">
      <header className="dev-guide">
        <div className="dev-brand">
          <Logo size={44} />
          <h1>Constancia</h1>
        </div>
        <p>Proof of delivery for hand-delivered gas bills, on a simulated phone.</p>
        <ol>
          <li>
            <strong>Sign in</strong> as Ana Quispe, a courier.
          </li>
          <li>
            <strong>Open an order</strong> and tap Deliver.
          </li>
          <li>
            <strong>Scan its receipt</strong> from the panel, then confirm.
          </li>
          <li>
            <strong>Watch it arrive</strong> on a second phone as Sofía Vargas, the supervisor.
          </li>
        </ol>
        <nav aria-label="Links">
          <a className="dev-button" href={getSecondOriginUrl()} target="_blank" rel="noreferrer">
            <PanelIcon name="phone-portrait-outline" />
            Second phone
          </a>
          <a className="dev-button" href={`${DEV_API_URL}/docs`} target="_blank" rel="noreferrer">
            <PanelIcon name="code-slash-outline" />
            API docs
          </a>
        </nav>
      </header>
      <PhoneFrame simulator={simulator} onLoad={setSimulator} />
      <aside aria-label="Dev panel">{simulator && <DevPanel simulator={simulator} />}</aside>
    </div>
  );
}
