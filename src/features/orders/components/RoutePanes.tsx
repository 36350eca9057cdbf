import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { useRouteView, type RouteView } from '../hooks/useRouteView';
import { RouteList } from './RouteList';
import { RouteMap } from './RouteMap';

// `inert` keeps a browser's keyboard focus out of the pane.
const HIDDEN_PANE_PROPS = { 'aria-hidden': true, inert: true };

interface RoutePaneProps {
  Content: ComponentType<{ view: RouteView }>;
  view: RouteView;
  isVisible: boolean;
}

/** Mounts `Content` when it is first visible. While hidden, it keeps its state and its last `view`. */
function RoutePane({ Content, view, isVisible }: RoutePaneProps): ReactElement {
  const [shownView, setShownView] = useState(isVisible ? view : null);
  if (isVisible && shownView !== view) setShownView(view);
  return (
    <View
      {...(!isVisible && HIDDEN_PANE_PROPS)}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {shownView && <Content view={shownView} />}
    </View>
  );
}

function LocationWatch(): null {
  useLocationWatch();
  return null;
}

/** The list and the map of one view. A switch keeps the scroll position and the map's region. */
export function RoutePanes({ isMapVisible }: { isMapVisible: boolean }): ReactElement {
  const view = useRouteView();
  return (
    <View style={styles.container}>
      <RoutePane Content={RouteMap} view={view} isVisible={isMapVisible} />
      <RoutePane Content={RouteList} view={view} isVisible={!isMapVisible} />
      {isMapVisible && <LocationWatch />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
});
