import type { Translation } from '@/i18n/Translation';

export const settings: Translation<'settings'> = {
  playbackSection: 'Wiedergabe',
  dataSection: 'Deine Daten',
  footer: 'Alles bleibt auf diesem Gerät.\nCorrente {{version}}',
  defaultSound: 'Standardklang',
  countIn: {
    label: 'Einzählen',
    caption: 'Takte',
    groupLabel: 'Takte zum Einzählen',
  },
  flash: 'Lichtsignal',
  vibrate: 'Pro Schlag vibrieren',
  keepAwake: 'Bildschirm anlassen',
  mixAudio: {
    label: 'Über Musik abspielen',
    iosCaption:
      'Musik läuft weiter, aber ohne Steuerung auf dem Sperrbildschirm.',
    androidCaption:
      'Musik läuft weiter, aber ein Anruf hält den Klick nicht an.',
  },
  audioDelay: {
    label: 'Tonverzögerung',
    subtitle: 'Für Bluetooth-Kopfhörer und -Lautsprecher',
    value: '{{delayMs}} ms',
    fieldLabel: 'Verzögerung in Millisekunden',
    instruction:
      'Erhöhe den Wert, bis der Kreis genau dann leuchtet, wenn du den Klick hörst.',
    playBeat: 'Testklick abspielen',
    stopBeat: 'Testklick stoppen',
  },
  export: {
    label: 'Verlauf exportieren',
    failedTitle: 'Export fehlgeschlagen',
    failedMessage: 'Gib Speicherplatz frei und versuch es erneut.',
  },
  import: {
    label: 'Verlauf importieren',
    preview: {
      title: 'Datei importieren?',
      message:
        '„{{fileName}}“ fügt Folgendes hinzu. Auf diesem Gerät wird nichts entfernt.',
    },
    noChanges: {
      title: 'Nichts zu importieren',
      message: '„{{fileName}}“ enthält nichts Neues für dieses Gerät.',
    },
    counts: {
      sessionCount: 'Einheiten',
      reflectionCount: 'Reflexionen',
      badgeCount: 'Abzeichen',
      presetCount: 'Vorlagen',
      planCount: 'Pläne',
    },
    restored: 'Übernommen',
    invalidRecords_one:
      '{{count}} Eintrag der Datei ist beschädigt und wird ausgelassen.',
    invalidRecords_other:
      '{{count}} Einträge der Datei sind beschädigt und werden ausgelassen.',
    confirm: 'Importieren',
    finished: 'Verlauf importiert',
    refusedTitle: 'Import nicht möglich',
    chooseAnother: 'Andere Datei wählen',
    refusals: {
      tooLarge:
        'Die Datei ist größer als {{maxSizeMb}} MB. Es wurde nichts geändert.',
      unreadable:
        'Die Datei ließ sich nicht öffnen. Speichere sie zuerst auf diesem Gerät und versuch es erneut.',
      notUtf8:
        'Die Datei wurde in einer anderen Textcodierung gespeichert. Nimm den ursprünglichen Export oder speichere sie als UTF-8.',
      damaged:
        'Die Datei ist unvollständig oder beschädigt. Exportiere sie erneut oder nimm eine andere Kopie.',
      notAnExport:
        'Die Datei ist kein Corrente-Export. Wähle eine Datei aus „Verlauf exportieren“.',
      newerVersion:
        'Die Datei stammt aus einer neueren Version von Corrente. Aktualisiere die App und versuch es erneut.',
    },
  },
  deleteAll: {
    label: 'Alle Daten löschen',
    title: 'Alle Daten löschen?',
    message:
      'Alle Einheiten, Reflexionen, Abzeichen, Vorlagen, Pläne und Einstellungen werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
    confirmationWord: 'LÖSCHEN',
    fieldLabel: 'Gib zur Bestätigung {{confirmationWord}} ein',
    confirm: 'Alles löschen',
    finished: 'Alle Daten gelöscht',
  },
};
