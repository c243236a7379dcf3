import { screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import { STACK_SCREENS } from '../../src/navigation/screens';
import { CodeScreen } from '../../src/screens/auth/CodeScreen';
import { PhoneScreen } from '../../src/screens/auth/PhoneScreen';
import { BOOKING, buildSignInValues, FILLED_VALUES, SESSION, VISIT } from './support/backendValues';
import { renderScreen, setUpRenderer } from './support/renderScreen';

setUpRenderer();

const SCREENS = { Phone: PhoneScreen, Code: CodeScreen, ...STACK_SCREENS };

const CHILD = { childId: 'child1' };
const CLASS = { sessionId: SESSION.id };

/** For each screen: a text that it shows with data, its parameters, and the role if not a parent's. */
const CASES = {
  Phone: { text: /Get a code/ },
  Code: { text: /\+998 90 111 00 01/, params: { phone: '+998901110001', resendAfterSeconds: 60 } },
  Schedule: { text: /Tiny Orchestra/ },
  ClassDetail: { text: /We clap and echo/, params: CLASS },
  Bookings: { text: /Doira Rhythms/ },
  MoveBooking: { text: /Tiny Orchestra/, params: { bookingId: BOOKING.id } },
  Family: { text: /Madina/ },
  ChildCard: { text: /Allergic to nuts/, params: CHILD },
  ChildForm: { text: /1 December 2023/, params: CHILD },
  ContactDetails: { text: /\+998 90 111 00 01/ },
  Adults: { text: /\+998 90 111 00 02/ },
  InviteAdult: { text: /Co-parent/ },
  Pass: { text: /8 classes left/ },
  Membership: { text: /8 \/ 8/ },
  Visit: { text: /Clay Studio/, params: { bookingId: VISIT.id } },
  RateVisit: { text: /Clay Studio/, params: { bookingId: VISIT.id } },
  BuyPackage: { text: /Season 24/, params: CHILD },
  Invoice: { text: /1\s200\s000/, params: { invoiceId: '100042' } },
  PaymentHistory: { text: /Regular 8/ },
  Notices: { text: /Doira Rhythms/ },
  CalendarLink: { text: /Share/ },
  Threads: { text: /See you tomorrow/ },
  Thread: {
    text: /See you tomorrow/,
    params: { parentId: 'parent1', teacherId: null, title: 'Front desk' },
  },
  Announcements: { text: /Closed for Navruz/ },
  Development: { text: /Children learn by playing/ },
  Program: { text: /We drum/, params: { programId: 'music' } },
  AboutUs: { text: /12 Navoi Street/ },
  Privacy: { text: /What we keep/ },
  More: { text: /Dilnoza/ },
  Classes: { text: /Tiny Orchestra/, role: 'teacher' },
  Roster: { text: /Aziz/, params: CLASS, role: 'teacher' },
  MaterialForm: { text: /Any file up to 10 MB/, params: CLASS, role: 'teacher' },
  AnnouncementForm: { text: /Doira Rhythms/, params: CLASS, role: 'teacher' },
  Earnings: { text: /150\s000/, role: 'teacher' },
  Feedback: { text: /4\.3/, role: 'teacher' },
  StaffInbox: { text: /Season 24/, role: 'staff' },
  CheckIn: { text: /Point the camera/, role: 'staff' },
  MessageReports: { text: /See you tomorrow/, role: 'staff' },
  ContentMenu: { text: /Music/, role: 'staff' },
  ContentForm: { text: /Save/, role: 'staff' },
  ProgramForm: { text: /3–4/, params: { programId: 'music' }, role: 'staff' },
  CenterInfoForm: { text: /Save/, role: 'staff' },
};

const EMPTY_VALUES = mapValues(FILLED_VALUES, value => (Array.isArray(value) ? [] : null));

test('every screen has a case', () => {
  expect(Object.keys(CASES).sort()).toEqual(Object.keys(SCREENS).sort());
});

describe.each(Object.entries(CASES))('%s', (name, { text, params, role }) => {
  const renderWith = values =>
    renderScreen(SCREENS[name], params, { ...buildSignInValues(role), ...values });

  test('shows its data', async () => {
    await renderWith(FILLED_VALUES);

    expect(screen.queryAllByText(text)).not.toHaveLength(0);
  });

  test.each([
    ['loading', {}],
    ['empty', EMPTY_VALUES],
  ])('has a heading while %s', async (_, values) => {
    await renderWith(values);

    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  });
});
