import { BookingListScreen } from './BookingList';
import { ManageScreen } from './Manage';
import { SlotsScreen } from './Slots';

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
