import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';

type Navigation = NavigationContainerRef<ParamListBase>;

interface RouteSubjects {
  orderId: string;
  visitId: string;
  courierId: string;
  customerId: string;
  /** The business date of the visit. */
  date: string;
}

export const CYCLE = 'P07';

/** Every stack route receives these parameters, so a new required one belongs here. */
function buildRouteParameters({ date, ...ids }: RouteSubjects, routeName: string) {
  // This route sends its parameters as a query, in which the server refuses unknown names.
  if (routeName === 'OutOfZoneDeliveries') {
    return { from: date, to: date, south: -13, west: -78, north: -12, east: -77 };
  }
  return {
    ...ids,
    title: 'Orders',
    name: 'Ana Quispe',
    paths: ['photo.jpg'],
    initialIndex: 0,
    scope: { cycle: CYCLE },
    filterNames: [],
    group: { kind: 'delivery', cause: 'outside_zone_polygon', courierId: ids.courierId, date },
    filter: {},
  };
}

/** Returns the navigation container above a React fiber. */
export function findNavigation(fiber): Navigation {
  const contextValue = fiber.memoizedProps?.value;
  return contextValue?.getRootState ? contextValue : findNavigation(fiber.return);
}

/** Lists each tab and stack route of the mounted navigator, with the function that opens it. */
export function listRoutes(navigation: Navigation, subjects: RouteSubjects) {
  const { routeNames, routes } = navigation.getRootState();
  const [{ name: tabsName, state: tabsState }] = routes;
  const openRoutes = (...stackRoutes: object[]) =>
    navigation.reset({ routes: stackRoutes as never });
  return [
    ...tabsState!.routeNames!.map((name) => ({
      name,
      open: () => openRoutes({ name: tabsName, params: { screen: name } }),
    })),
    ...routeNames
      // Proof needs the draft that a scan creates, so each caller reaches it by scanning.
      .filter((name) => name !== tabsName && name !== 'Proof')
      .map((name) => ({
        name,
        open: () => openRoutes(routes[0], { name, params: buildRouteParameters(subjects, name) }),
      })),
  ];
}
