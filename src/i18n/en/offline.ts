export const offline = {
  needsConnection: 'Needs connection. Try again when you’re online.',
  requestFailed: 'That didn’t work. Please try again.',
  title: 'Download for offline',
  offerMessage: 'Keep every photo for places with no signal.',
  heading: 'No signal? No problem.',
  message:
    'Text, courses, events and frames already work offline. Add every spot’s photos, and they’ll stay up to date.',
  completeMessage: 'The whole guide is on this phone. It updates itself whenever you’re online.',
  progress: '{{percent}}% of {{size}}',
  status: {
    downloading: 'Downloading…',
    paused: 'Paused',
    interrupted: 'Interrupted',
    diskFull: 'Storage full',
    complete: 'Downloaded',
  },
  failure: {
    interrupted: 'The download stopped. It continues when you’re back online.',
    diskFull: 'Not enough space on this phone. Free some up, then resume.',
  },
  download: 'Download',
  downloadWithSize: 'Download ({{size}})',
  pause: 'Pause',
  resume: 'Resume',
  remove: {
    title: 'Remove download',
    confirmTitle: 'Remove the downloaded photos?',
    confirmMessage: 'Spot photos will need a connection again.',
    confirm: 'Remove',
  },
};
