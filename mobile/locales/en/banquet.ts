import type { banquet as japanese } from '../ja/banquet';
import type { Translation } from '../translation';

export const banquet: Translation<typeof japanese> = {
  title: 'Banquet reservation',
  intro: 'Your booking is final once the store has contacted you.',
  date: 'Date',
  time: 'Time',
  dateFirst: 'Choose a date first',
  closed: 'The store is closed that day. Choose another date.',
  nextDay: '{{time}} next day',
  partySize: 'Party size',
  partyHint: '2 to 100 people',
  people: '{{partySize}} people',
  name: 'Name',
  phone: 'Phone',
  note: 'Note (optional)',
  check: 'Check the fields marked above',
  send: 'Send request',
  sent: 'Request sent — the store will contact you to confirm',
  unavailable: 'This store does not take banquet requests',
};
