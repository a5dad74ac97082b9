export const event = {
  month: 'Month',
  allMonths: 'Any month',
  ongoing: 'Ongoing',
  ended: 'This event has ended.',
  date: 'Date',
  startDate: 'From',
  endDate: 'Until',
  about: 'About',
  venue: 'Venue',
  source: 'Source',
  thisWeek: 'Events this week',
  atSpot: 'Events here',
  empty: {
    title: 'No upcoming events',
    message: 'Festivals and exhibitions appear here as soon as they’re announced.',
    action: 'Check again',
  },
  noMatches: {
    title: 'Nothing matches these filters',
    message: 'Try another city or month.',
    action: 'Show all events',
  },
};
