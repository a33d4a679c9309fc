import { AlertScreen } from './Alert';
import { BookScreen } from './Book';
import { BookingScreen } from './Booking';
import { HomeScreen } from './Home';
import { PlansScreen } from './Plans';
import { RestaurantScreen } from './Restaurant';

export const dinerTabs = [
  { name: 'Home', component: HomeScreen, path: '', titleKey: 'home.tab', icon: 'home' },
  {
    name: 'Plans',
    component: PlansScreen,
    path: 'plans',
    titleKey: 'plans.title',
    icon: 'calendar',
  },
];

export const dinerScreens = [
  {
    name: 'Restaurant',
    component: RestaurantScreen,
    path: 'restaurants/:id',
    titleKey: 'restaurant.title',
  },
  { name: 'Book', component: BookScreen, path: 'restaurants/:id/book', titleKey: 'book.title' },
  { name: 'Alert', component: AlertScreen, path: 'alerts/:id', titleKey: 'alerts.title' },
  { name: 'Booking', component: BookingScreen, path: 'bookings/:id', titleKey: 'plans.booking' },
];
