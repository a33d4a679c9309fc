import * as field from '#rules/inputs/fields.js';
import { dinerScreens, dinerTabs } from '../screens/diner/navigator';
import { ProfileScreen } from '../screens/diner/Profile';
import { operatorScreens, operatorTabs } from '../screens/operator/navigator';
import { staffScreens, staffTabs } from '../screens/staff/navigator';
import { linkSource } from './incomingLinks';

const profileTab = {
  name: 'Profile',
  component: ProfileScreen,
  path: 'profile',
  titleKey: 'profile.title',
  icon: 'person',
};

// Everyone can dine. A role adds its own tabs in front, and its own screens.
const GROUPS = {
  staff: { tabs: staffTabs, screens: staffScreens },
  operator: { tabs: operatorTabs, screens: operatorScreens },
};

// Ids go into the addresses of calls, so a mangled one must not name some other call.
const asId = (text) => field.id.safeParse(text).data ?? 'unknown';
const IDS = { id: asId, bookingId: asId, waitlistEntryId: asId };

const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, { path, parse: IDS }]));

/** The tabs, the screens pushed over them, and the links to both, that one role may open. */
export function routesFor(role) {
  const own = GROUPS[role] ?? { tabs: [], screens: [] };
  const screens = [...own.screens, ...dinerScreens];
  // The bare address opens the first tab, which for staff is not Home.
  const tabs = [...own.tabs, ...dinerTabs, profileTab].map((tab, index) =>
    index > 0 && !tab.path ? { ...tab, path: tab.name.toLowerCase() } : tab,
  );
  const config = {
    // A screen opened by a link still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  };
  return { tabs, screens, linking: { ...linkSource, config } };
}
