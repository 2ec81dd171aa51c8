import {AccountScreen} from '../screens/Account/AccountScreen.jsx';
import {AppointmentsScreen} from '../screens/Appointments/AppointmentsScreen.jsx';
import {RequestsScreen} from '../screens/Appointments/RequestsScreen.jsx';
import {CatalogueScreen} from '../screens/Catalogue/CatalogueScreen.jsx';
import {ConsultScreen} from '../screens/Consult/ConsultScreen.jsx';
import {HomeScreen} from '../screens/Home/HomeScreen.jsx';
import {ApplicantsScreen} from '../screens/Moderation/ApplicantsScreen.jsx';
import {ReportsScreen} from '../screens/Moderation/ReportsScreen.jsx';
import {TicketsScreen} from '../screens/Moderation/TicketsScreen.jsx';
import {MyStyleScreen} from '../screens/MyStyle/MyStyleScreen.jsx';
import {PortfolioScreen} from '../screens/Portfolio/PortfolioScreen.jsx';
import {ScheduleScreen} from '../screens/Schedule/ScheduleScreen.jsx';
import {SearchScreen} from '../screens/Search/SearchScreen.jsx';

// Each tab is [component, path of its link, icon].
export const TABS = {
  customer: {
    Home: [HomeScreen, '', 'home'],
    Search: [SearchScreen, 'search', 'search'],
    Consult: [ConsultScreen, 'consult', 'chatbubbles'],
    Bookings: [AppointmentsScreen, 'bookings', 'calendar'],
    MyStyle: [MyStyleScreen, 'my-style', 'sparkles'],
  },
  designer: {
    Schedule: [ScheduleScreen, '', 'calendar'],
    Requests: [RequestsScreen, 'requests', 'file-tray'],
    Consult: [ConsultScreen, 'consult', 'chatbubbles'],
    Portfolio: [PortfolioScreen, 'portfolio', 'images'],
    Account: [AccountScreen, 'account', 'person'],
  },
  admin: {
    Reports: [ReportsScreen, '', 'flag'],
    Applicants: [ApplicantsScreen, 'applicants', 'ribbon'],
    Tickets: [TicketsScreen, 'tickets', 'mail'],
    Catalogue: [CatalogueScreen, 'catalogue', 'color-palette'],
    Account: [AccountScreen, 'account', 'person'],
  },
};
