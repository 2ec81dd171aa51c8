import {AccountOnHoldScreen} from '../screens/Account/AccountOnHoldScreen.jsx';
import {AccountScreen} from '../screens/Account/AccountScreen.jsx';
import {BlockedPeopleScreen} from '../screens/Account/BlockedPeopleScreen.jsx';
import {ContactScreen} from '../screens/Account/ContactScreen.jsx';
import {DeleteAccountScreen} from '../screens/Account/DeleteAccountScreen.jsx';
import {EditAccountScreen} from '../screens/Account/EditAccountScreen.jsx';
import {NoticesScreen} from '../screens/Account/NoticesScreen.jsx';
import {SettingsScreen} from '../screens/Account/SettingsScreen.jsx';
import {AppointmentScreen} from '../screens/Appointments/AppointmentScreen.jsx';
import {BookingScreen} from '../screens/Booking/BookingScreen.jsx';
import {MoveBookingScreen} from '../screens/Booking/MoveBookingScreen.jsx';
import {EditStyleScreen} from '../screens/Catalogue/EditStyleScreen.jsx';
import {AdviceScreen} from '../screens/Consult/AdviceScreen.jsx';
import {NewConsultationScreen} from '../screens/Consult/NewConsultationScreen.jsx';
import {DesignerScreen} from '../screens/Designer/DesignerScreen.jsx';
import {HairProfileScreen} from '../screens/HairProfile/HairProfileScreen.jsx';
import {SalonCardScreen} from '../screens/HairProfile/SalonCardScreen.jsx';
import {LegalScreen} from '../screens/Legal/LegalScreen.jsx';
import {ApplicantScreen} from '../screens/Moderation/ApplicantScreen.jsx';
import {CampaignsScreen} from '../screens/Moderation/CampaignsScreen.jsx';
import {ModerationLogScreen} from '../screens/Moderation/ModerationLogScreen.jsx';
import {ReportCaseScreen} from '../screens/Moderation/ReportCaseScreen.jsx';
import {SuspensionsScreen} from '../screens/Moderation/SuspensionsScreen.jsx';
import {AskToPublishScreen} from '../screens/Portfolio/AskToPublishScreen.jsx';
import {EditProfileScreen} from '../screens/Portfolio/EditProfileScreen.jsx';
import {EditWorkScreen} from '../screens/Portfolio/EditWorkScreen.jsx';
import {RecordFormScreen} from '../screens/Record/RecordFormScreen.jsx';
import {RecordScreen} from '../screens/Record/RecordScreen.jsx';
import {ReviewScreen} from '../screens/Reviews/ReviewScreen.jsx';
import {WriteReviewScreen} from '../screens/Reviews/WriteReviewScreen.jsx';
import {HoursScreen} from '../screens/Schedule/HoursScreen.jsx';
import {SignInScreen} from '../screens/SignIn/SignInScreen.jsx';
import {SignUpScreen} from '../screens/SignIn/SignUpScreen.jsx';
import {StyleListScreen} from '../screens/Styles/StyleListScreen.jsx';
import {StyleScreen} from '../screens/Styles/StyleScreen.jsx';
import {VideoScreen} from '../screens/Styles/VideoScreen.jsx';
import {AnswerScreen} from '../screens/Thread/AnswerScreen.jsx';
import {ThreadScreen} from '../screens/Thread/ThreadScreen.jsx';
import {VerificationScreen} from '../screens/Verification/VerificationScreen.jsx';
import {WorkScreen} from '../screens/Work/WorkScreen.jsx';
import {Tabs} from './Tabs.jsx';

// Each screen is [component, path of its link]. An audience starts on its first.
const LEGAL = {Legal: [LegalScreen, 'legal/:page']};

const ANY_ACCOUNT = {
  Contact: [ContactScreen, 'contact'],
  DeleteAccount: [DeleteAccountScreen, 'settings/delete'],
  ...LEGAL,
};

const EVERY_ROLE = {
  Tabs: [Tabs],
  Notices: [NoticesScreen, 'notices'],
  Settings: [SettingsScreen, 'settings'],
  EditAccount: [EditAccountScreen, 'settings/account'],
  BlockedPeople: [BlockedPeopleScreen, 'settings/blocked'],
  Designer: [DesignerScreen, 'designers/:id'],
  Work: [WorkScreen, 'works/:id'],
  ...ANY_ACCOUNT,
};

const BOTH_SIDES = {
  ...EVERY_ROLE,
  Appointment: [AppointmentScreen, 'bookings/:id'],
  Review: [ReviewScreen, 'reviews/:id'],
  Record: [RecordScreen, 'records/:id'],
  Thread: [ThreadScreen, 'consultations/:id'],
};

export const SCREENS = {
  visitor: {
    SignIn: [SignInScreen, ''],
    SignUp: [SignUpScreen, 'sign-up'],
    ...LEGAL,
  },
  onHold: {AccountOnHold: [AccountOnHoldScreen, ''], ...ANY_ACCOUNT},
  customer: {
    ...BOTH_SIDES,
    Account: [AccountScreen, 'account'],
    Booking: [BookingScreen, 'designers/:designerId/book'],
    MoveBooking: [MoveBookingScreen, 'bookings/:id/move'],
    WriteReview: [WriteReviewScreen, 'bookings/:bookingId/review'],
    HairProfile: [HairProfileScreen, 'hair-profile'],
    SalonCard: [SalonCardScreen, 'salon-card'],
    StyleList: [StyleListScreen, 'styles'],
    Style: [StyleScreen, 'styles/:id'],
    Video: [VideoScreen, 'videos/:id'],
    NewConsultation: [NewConsultationScreen, 'ask'],
    Advice: [AdviceScreen, 'advice/:id'],
  },
  designer: {
    ...BOTH_SIDES,
    Hours: [HoursScreen, 'hours'],
    EditProfile: [EditProfileScreen, 'profile'],
    Verification: [VerificationScreen, 'verification'],
    EditWork: [EditWorkScreen, 'edit-work'],
    RecordForm: [RecordFormScreen, 'records/:id/details'],
    AskToPublish: [AskToPublishScreen, 'records/:id/publish'],
    Answer: [AnswerScreen, 'consultations/:id/answer'],
  },
  admin: {
    ...EVERY_ROLE,
    ReportCase: [ReportCaseScreen, 'reports/:targetType/:targetId'],
    Applicant: [ApplicantScreen, 'applicants/:id'],
    EditStyle: [EditStyleScreen, 'edit-style'],
    Suspensions: [SuspensionsScreen, 'suspensions'],
    ModerationLog: [ModerationLogScreen, 'log'],
    Campaigns: [CampaignsScreen, 'campaigns'],
  },
};
