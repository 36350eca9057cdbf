import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from '../../src/components/Icon';

/** An icon in the CSS colour of its parent, since the panel is outside the app's theme. */
export function PanelIcon({ name, size = 16 }: { name: IconName; size?: number }): ReactElement {
  return <Ionicons name={name} size={size} color="inherit" aria-hidden />;
}
