import { AlertScreen } from './Alert';
import { BookScreen } from './Book';
import { BookingScreen } from './Booking';
import { DealScreen } from './Deal';
import { FindFriendsScreen } from './FindFriends';
import { FollowsScreen } from './Follows';
import { HomeScreen } from './Home';
import { ListRestaurantScreen } from './ListRestaurant';
import { PlansScreen } from './Plans';
import { PurchaseScreen } from './Purchase';
import { RestaurantScreen } from './Restaurant';
import { ReviewsScreen } from './Reviews';
import { SavedScreen } from './Saved';
import { SearchScreen } from './Search';
import { SettingsScreen } from './Settings';
import { TicketsScreen } from './Tickets';
import { UserScreen } from './User';
import { WaitlistJoinScreen } from './WaitlistJoin';
import { WaitlistTicketScreen } from './WaitlistTicket';
import { WriteReviewScreen } from './WriteReview';

export const dinerTabs = [
  { name: 'Home', component: HomeScreen, path: '', titleKey: 'home.tab', icon: 'home' },
  {
    name: 'Search',
    component: SearchScreen,
    path: 'search',
    titleKey: 'search.title',
    icon: 'search',
  },
  {
    name: 'Tickets',
    component: TicketsScreen,
    path: 'tickets',
    titleKey: 'tickets.title',
    icon: 'pricetags',
  },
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
  { name: 'Saved', component: SavedScreen, path: 'saved', titleKey: 'saved.title' },
  {
    name: 'ListRestaurant',
    component: ListRestaurantScreen,
    path: 'list-restaurant',
    titleKey: 'editor.listTitle',
  },
  {
    name: 'WaitlistJoin',
    component: WaitlistJoinScreen,
    path: 'restaurants/:id/waitlist',
    titleKey: 'waitlist.joinTitle',
  },
  {
    name: 'WaitlistTicket',
    component: WaitlistTicketScreen,
    path: 'waitlist-entries/:id',
    titleKey: 'waitlist.ticketTitle',
  },
  { name: 'Deal', component: DealScreen, path: 'deals/:id', titleKey: 'tickets.dealTitle' },
  {
    name: 'Purchase',
    component: PurchaseScreen,
    path: 'purchases/:id',
    titleKey: 'tickets.purchaseTitle',
  },
  {
    name: 'Reviews',
    component: ReviewsScreen,
    path: 'restaurants/:id/reviews',
    titleKey: 'reviews.title',
  },
  {
    name: 'WriteReview',
    component: WriteReviewScreen,
    path: 'review',
    titleKey: 'reviews.writeTitle',
  },
  { name: 'User', component: UserScreen, path: 'users/:id', titleKey: 'profile.userTitle' },
  {
    name: 'Follows',
    component: FollowsScreen,
    path: 'users/:id/:list',
    titleKey: 'profile.followsTitle',
  },
  {
    name: 'FindFriends',
    component: FindFriendsScreen,
    path: 'find-friends',
    titleKey: 'friends.title',
  },
  { name: 'Settings', component: SettingsScreen, path: 'settings', titleKey: 'settings.title' },
];
