export const ar = {
  access: {
    undetermined: {
      title: 'See what’s around you',
      message: 'AR uses your camera, location and motion sensors to label nearby spots. Nothing is recorded or sent.',
    },
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings to see spots over the view in front of you.',
    },
    locationDenied: {
      title: 'Location access is off',
      message: 'Allow location in Settings to see which way each spot is, and how far.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn on location in your phone’s settings, then come back.',
    },
  },
  mode: {
    walking: 'Walking',
    driving: 'Driving',
  },
  switchMode: {
    walking: 'Walking mode. Switch to driving',
    driving: 'Driving mode. Switch to walking',
  },
  range: {
    label: 'Range',
    widen: 'Widen range',
    narrow: 'Narrow range',
  },
  savedLocation: 'Saved location',
  allGenres: 'All spots',
  genreFilter: 'Filter by genre: {{genre}}',
  cardinal: {
    n: 'N',
    e: 'E',
    s: 'S',
    w: 'W',
  },
  group: {
    open: '{{count}} more in this direction',
    title: 'Also in this direction',
  },
  list: {
    title: 'Around you',
    clockPosition: 'at {{hour}} o’clock',
  },
  status: {
    locating: {
      title: 'Finding your location…',
      message: 'This usually takes a few seconds.',
    },
    timeout: {
      title: 'Can’t find your location yet',
      message: 'Step outside or move away from tall buildings.',
    },
    ground: {
      title: 'Hold your phone up',
      message: 'The camera is pointing at the ground.',
    },
    sky: {
      title: 'Lower your phone',
      message: 'The camera is pointing at the sky.',
    },
  },
  empty: {
    title: 'Nothing within {{rangeKm}} km — widen range',
    widen: 'Widen to {{rangeKm}} km',
    maxRangeTitle: 'Nothing within {{rangeKm}} km',
    clearGenre: 'Show all genres',
    browse: 'Browse all spots',
  },
  notice: {
    passenger: 'Driving mode is for passengers. Never use it at the wheel.',
    approximate: 'Your location is approximate. Turn on precise location.',
    weakSignal: 'Weak signal. Directions may be off.',
    calibration: 'Move your phone in a figure 8 to calibrate the compass.',
    cameraFailed: 'The camera didn’t start.',
    noCompass: 'This phone has no compass, so spots are listed instead. North is up.',
    motionDenied: 'Motion access is off, so spots are listed instead.',
    dismiss: 'OK',
  },
};
