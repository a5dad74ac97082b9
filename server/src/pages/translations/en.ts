export const en = {
  languageName: 'English',
  languageTag: 'en',
  appName: 'Kumoji',
  tagline: 'Your guide to five cities of San-in',
  openInApp: 'Open in Kumoji',
  cities: { izumo: 'Izumo', matsue: 'Matsue', yasugi: 'Yasugi', yonago: 'Yonago', sakaiminato: 'Sakaiminato' },
  genres: {
    sight: 'Sight',
    shrine_temple: 'Shrine / temple',
    food: 'Food',
    shop: 'Shop',
    onsen: 'Onsen',
    lodging: 'Lodging',
    nature: 'Nature',
  },
  closures: {
    weather: 'Closed for bad weather',
    maintenance: 'Closed for maintenance',
    holiday: 'Closed for a holiday',
  },
  sections: {
    sights: 'Sights',
    hours: 'Opening hours',
    fee: 'Admission',
    location: 'Location',
    access: 'Access',
    contact: 'Contact',
    news: 'Newest info',
    about: 'About',
    stops: 'Stops',
    venue: 'Venue',
    source: 'Source',
  },
  photoCreditLabel: 'Photo:',
  everyDay: 'Every day',
  allDay: 'Open 24 hours',
  walkingCourse: 'Walking course',
  eventEnded: 'This event has ended.',
  notFound: {
    title: 'This page is not in the guide',
    body: 'It may have been removed. There is plenty more to discover in the app.',
  },
  errorTitle: 'We could not load this page',
  privacy: {
    title: 'Privacy notice',
    introduction: 'You can use Kumoji without an account. We show no advertising and collect no analytics.',
    sections: [
      {
        title: 'On your device',
        body: 'Your position, the camera image and motion data are processed on your device. Photos that you take are never sent to us. Until you sign in, your favorites and saved locations stay on your device too.',
      },
      {
        title: 'When you sign in',
        body: 'We store your email address, display name, language, likes, favorites and saved locations, so that they follow you between devices. A saved location is the only position that reaches us. Other people see only the total number of likes. We use your address only to send you verification codes.',
      },
      {
        title: 'Other services',
        body: 'Street maps come from Mapbox, which receives your IP address and the area that you view. If you connect a social network, we record only that it is connected, and keep no profile or access token. Our email provider handles your address to deliver codes. We never sell your data.',
      },
      {
        title: 'Server records',
        body: 'The server logs which pages were requested and when, without email addresses. To prevent abuse of sign-in, it keeps a one-way hash of your email and IP address for about an hour.',
      },
      {
        title: 'Deleting your data',
        body: 'We keep your account until you delete it, in the app’s Settings or with the link below. Your data is then removed at once; copies in backups disappear as those backups expire.',
      },
    ],
  },
  deletion: {
    title: 'Delete your account',
    introduction:
      'This permanently deletes your Kumoji account with its likes, favorites and saved locations. To confirm that it is yours, we will email you a code.',
    emailLabel: 'Email address',
    invalidEmail: 'Enter an address such as name@example.com.',
    sendCode: 'Send code',
    codeSent: 'Enter the 6-digit code that we sent to:',
    codeLabel: 'Verification code',
    warning: 'Deleting your account cannot be undone.',
    confirm: 'Delete account permanently',
    startOver: 'Request a new code',
    done: {
      title: 'Your account is deleted',
      body: 'Kumoji no longer holds an account for this address. Thank you for traveling with us.',
    },
  },
};

export type Translations = typeof en;
