export const settings = {
  playbackSection: 'Playback',
  dataSection: 'Your data',
  footer: 'Everything stays on this phone.\nCorrente {{version}}',
  defaultSound: 'Default sound',
  countIn: {
    label: 'Count-in',
    caption: 'Measures',
    groupLabel: 'Count-in measures',
  },
  flash: 'Visual flash',
  vibrate: 'Vibrate on beat',
  keepAwake: 'Keep screen awake',
  mixAudio: {
    label: 'Play over other audio',
    iosCaption: 'Music keeps playing, but there are no lock-screen controls.',
    androidCaption: 'Music keeps playing, but a call won’t pause the beat.',
  },
  audioDelay: {
    label: 'Audio delay',
    subtitle: 'For Bluetooth headphones and speakers',
    value: '{{delayMs}} ms',
    fieldLabel: 'Delay in milliseconds',
    instruction:
      'Raise the delay until the circle lights just as you hear the click.',
    playBeat: 'Play test beat',
    stopBeat: 'Stop test beat',
  },
  export: {
    label: 'Export history',
    failedTitle: 'Couldn’t export',
    failedMessage: 'Free up some storage and try again.',
  },
  import: {
    label: 'Import history',
    preview: {
      title: 'Import this file?',
      message:
        '“{{fileName}}” adds the following. Nothing on this phone is removed.',
    },
    noChanges: {
      title: 'Nothing to import',
      message: '“{{fileName}}” has nothing new for this phone.',
    },
    counts: {
      sessionCount: 'Sessions',
      reflectionCount: 'Reflections',
      badgeCount: 'Badges',
      presetCount: 'Presets',
      planCount: 'Plans',
    },
    restored: 'Restored',
    invalidRecords_one:
      '{{count}} entry in the file is damaged and is left out.',
    invalidRecords_other:
      '{{count}} entries in the file are damaged and are left out.',
    confirm: 'Import',
    finished: 'History imported',
    refusedTitle: 'Can’t import this file',
    chooseAnother: 'Choose another file',
    refusals: {
      tooLarge: 'It is larger than {{maxSizeMb}} MB. Nothing was changed.',
      unreadable:
        'It couldn’t be opened. Save it to this phone first, then try again.',
      notUtf8:
        'It was saved in another text encoding. Use the original export, or save it as UTF-8.',
      damaged:
        'It is incomplete or damaged. Export it again, or use another copy.',
      notAnExport:
        'It isn’t a Corrente export. Choose a file made with “Export history”.',
      newerVersion:
        'It comes from a newer version of Corrente. Update the app, then try again.',
    },
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes every session, reflection, badge, preset, plan and setting from this phone. It can’t be undone.',
    confirmationWord: 'DELETE',
    fieldLabel: 'Type {{confirmationWord}} to confirm',
    confirm: 'Delete everything',
    finished: 'All data deleted',
  },
} as const;
