import { BookingListScreen } from './BookingList';
import { EditorScreen } from './Editor';
import { ManageScreen } from './Manage';
import { RedeemScreen } from './Redeem';
import { SlotsScreen } from './Slots';
import { WaitlistConsoleScreen } from './WaitlistConsole';

/** Manage lists these in order, each with its `icon` and the line under its title. */
export const staffScreens = [
  {
    name: 'BookingList',
    component: BookingListScreen,
    path: 'manage/bookings',
    titleKey: 'staff.bookings.title',
    detailKey: 'staff.bookings.detail',
    icon: 'people-outline',
  },
  {
    name: 'Slots',
    component: SlotsScreen,
    path: 'manage/slots',
    titleKey: 'staff.slots.title',
    detailKey: 'staff.slots.detail',
    icon: 'time-outline',
  },
  {
    name: 'WaitlistConsole',
    component: WaitlistConsoleScreen,
    path: 'manage/waitlist',
    titleKey: 'waitlist.console.title',
    detailKey: 'waitlist.console.detail',
    icon: 'hourglass-outline',
  },
  {
    name: 'Redeem',
    component: RedeemScreen,
    path: 'manage/redeem',
    titleKey: 'tickets.redeem.title',
    detailKey: 'tickets.redeem.detail',
    icon: 'pricetag-outline',
  },
  {
    name: 'Editor',
    component: EditorScreen,
    path: 'manage/restaurant',
    titleKey: 'editor.title',
    detailKey: 'editor.detail',
    icon: 'create-outline',
  },
];

const ManageTab = () => <ManageScreen screens={staffScreens} />;

export const staffTabs = [
  {
    name: 'Manage',
    component: ManageTab,
    path: 'manage',
    titleKey: 'staff.manage.title',
    icon: 'storefront',
  },
];
