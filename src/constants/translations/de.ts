import { deDocuments } from '@/constants/translations/de-documents';
import type { Translations } from '@/constants/translations/en';

export const de: Translations = {
  ...deDocuments,
  locale: 'de-DE',
  common: {
    appName: 'ProntoVicino',
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    delete: 'Löschen',
    done: 'Fertig',
    retry: 'Erneut versuchen',
    openSettings: 'Einstellungen öffnen',
    and: 'und',
    version: 'Version {{version}}',
    callName: '{{name}} anrufen',
    copyCoordinates: 'Koordinaten kopieren',
    followsPhone: 'Wie auf dem Handy',
  },
  time: {
    minutes: '{{minutes}}\u00a0Min.',
    hours: '{{hours}}\u00a0Std. {{minutes}}\u00a0Min.',
    age: {
      minutes_one: 'vor {{count}} Minute',
      minutes_other: 'vor {{count}} Minuten',
      hours_one: 'vor {{count}} Stunde',
      hours_other: 'vor {{count}} Stunden',
      days_one: 'vor {{count}} Tag',
      days_other: 'vor {{count}} Tagen',
      unknown: 'Zeitpunkt unklar',
    },
  },
  call: {
    button: '112 ANRUFEN',
    advice: 'Lebensgefahr? Ruf an, fahr nicht selbst.',
  },
  welcome: {
    title: 'Die nächste Notaufnahme in Italien, auch offline',
    termsChanged: 'Die Bedingungen haben sich geändert. Bitte lies sie und stimme erneut zu.',
    accept: 'Zustimmen',
  },
  home: {
    prompt: 'Brauchst du eine Notaufnahme?',
    findNearest: 'Notaufnahme finden',
    nearestNow: 'Jetzt am nächsten',
    closerFacility: 'Näher, {{distance}} entfernt: {{name}} ({{limits}}).',
  },
  coverage: {
    inside: { title: 'Du bist in Italien.', body: 'Die Suche geht auch offline.' },
    outside: { title: 'Du bist nicht in Italien.', body: 'Die App gilt nur für Italien.' },
    unknown: { title: 'Standort unbekannt.', body: 'Die App gilt nur für Italien.' },
  },
  position: {
    locating: 'Standort wird gesucht',
    locatingHint: 'Im Freien oder am Fenster geht es schneller.',
    useLastKnown: 'Letzten Standort nutzen',
    takenAt: 'Standort: {{details}}',
    accuracyUnknown: 'Genauigkeit unbekannt',
    refresh: 'Neu orten',
    refreshing: 'Ortung läuft…',
    stale: {
      announcement: 'Letzter bekannter Standort.',
      title: 'Letzter bekannter Standort, {{age}}.',
      locating: 'Wir suchen einen neueren.',
      located: 'Vielleicht bist du jetzt woanders.',
      failed: 'Er ließ sich nicht aktualisieren.',
    },
    lowAccuracy: {
      title: 'Standort ungenau.',
      signal: 'Er kann um Kilometer abweichen. Geh ins Freie und lass dich neu orten.',
      permission:
        'Er kann um Kilometer abweichen. Erlaube den genauen Standort in den Einstellungen des Handys.',
    },
  },
  locationProblem: {
    turnOn: 'Standort einschalten',
    allow: 'Standort erlauben',
    refused: {
      title: 'Standort nicht erlaubt',
      body: 'Erlaube den Zugriff, um die nächste Notaufnahme zu finden.',
    },
    switchedOff: {
      title: 'Standort ist aus',
      body: 'Schalte ihn in den Einstellungen des Handys ein. Auf dem iPhone: Datenschutz & Sicherheit, dann Ortungsdienste.',
    },
    notFound: {
      title: 'Standort nicht gefunden',
      body: 'Geh ins Freie oder ans Fenster und versuch es erneut. Oder such nach einem Ort. Die 112 geht auch ohne Standort.',
    },
  },
  border: {
    title: 'Nahe der Grenze.',
    body: 'Ein Krankenhaus im Nachbarland kann näher sein. Diese Liste gilt nur für Italien.',
  },
  abroad: {
    call: 'Notruf vor Ort wählen',
    dismiss: 'Liste für Italien zeigen',
    listLabel: 'Gilt nur in Italien.',
    abroad: {
      title: 'Du bist nicht in Italien',
      body: 'Die App zeigt nur Notaufnahmen in Italien. Wo du bist, kann eine andere viel näher sein. Die 112 gilt in der ganzen EU. Wähle sonst den örtlichen Notruf.',
      listNote: 'Du siehst nur Notaufnahmen in Italien.',
    },
    uncertain: {
      title: 'Du bist vielleicht nicht in Italien',
      body: 'Dein Standort ist ungenau und scheint außerhalb Italiens zu liegen. Die App zeigt nur Notaufnahmen in Italien. Die 112 gilt in der ganzen EU. Wähle sonst den örtlichen Notruf.',
      listNote: 'Du bist vielleicht nicht in Italien, siehst aber nur italienische Notaufnahmen.',
    },
    sanMarino: {
      title: 'Du bist in San Marino',
      body: 'San Marino gehört nicht zu Italien. Es hat ein eigenes Krankenhaus, das die App nicht zeigt. Italienische Notaufnahmen sind in der Nähe.',
      listNote:
        'Diese italienischen Notaufnahmen sind nicht weit. Das Krankenhaus von San Marino kann aber näher sein.',
    },
    vaticanCity: {
      title: 'Du bist im Vatikan',
      body: 'Der Vatikan gehört nicht zu Italien, aber die Notaufnahmen in Rom sind ganz nah.',
      listNote: 'Vom Vatikan aus sind die Notaufnahmen in Rom aber ganz nah.',
    },
  },
  results: {
    title: 'In deiner Nähe',
    straightLine: 'Luftlinie',
    primary: {
      nearest: 'Am nächsten',
      nearestGeneral: 'Nächste allgemeine Notaufnahme',
      nearestByLand: 'Am nächsten über Land',
    },
    beyondList: 'Weiter als die nächsten fünf',
    distanceNote:
      'Alle Entfernungen sind Luftlinie. Seen und Berge können die Fahrt stark verlängern. Die Hinweise sind kein ärztlicher Rat.',
    dedicated: {
      title: 'Kinder und Schwangere',
      note: 'Auch allgemeine Notaufnahmen behandeln Kinder.',
    },
    town: {
      title: 'Rund um {{town}}',
      noticeTitle: 'Entfernungen ab dem Zentrum von {{town}},',
      noticeBody: 'nicht ab deinem Standort.',
    },
  },
  route: {
    loading: 'Route wird geschätzt…',
    unavailable: 'Schätzung nicht verfügbar',
    ok: 'Fahrt {{distance}} · {{duration}}',
  },
  facility: {
    go: 'LOS',
    goTo: 'LOS zu {{name}}',
    acrossWater: 'Nur übers Wasser',
    noRoad: 'Dorthin führt keine Straße. Ruf im Notfall die 112 an.',
    limits: {
      pediatric: 'Nur Kinder',
      obstetric: 'Nur Schwangere und Geburt',
      motherAndChild: 'Schwangere und Kinder',
      eye: 'Nur Augen',
      orthopedic: 'Nur Knochen und Gelenke',
      cardiac: 'Nur Herz',
      infectious: 'Nur Infektionen',
      first_aid: 'Nur leichte Fälle, nachts evtl. geschlossen',
    },
    types: {
      general: 'Allgemeine Notaufnahme',
      pediatric: 'Notaufnahme für Kinder',
      obstetric: 'Notaufnahme für Schwangere',
      motherAndChild: 'Notaufnahme für Mutter und Kind',
      eye: 'Notaufnahme für Augen',
      orthopedic: 'Notaufnahme für Orthopädie',
      cardiac: 'Notaufnahme für Kardiologie',
      infectious: 'Notaufnahme für Infektionen',
      first_aid: 'Erste-Hilfe-Stelle',
    },
  },
  detail: {
    title: 'Notaufnahme',
    share: 'Teilen',
    coordinates: 'Koordinaten',
    noAddress: 'Adresse unbekannt',
    fromTown: 'Luftlinie ab dem Zentrum von {{town}}',
    fromStalePosition: 'Luftlinie ab deinem letzten bekannten Standort ({{age}})',
    limitNote: 'Das ist keine allgemeine Notaufnahme.',
    firstAidNote: 'Das ist keine vollwertige Notaufnahme.',
    approximate: {
      title: 'Ungefähre Lage.',
      body: 'Sie kann um etwa 1 km abweichen. Prüfe die Adresse und folge den Schildern „Pronto Soccorso“.',
    },
    disclaimer:
      'Öffnung, Leistungen und Wartezeiten sind nicht garantiert. Deine Navi-App braucht vielleicht Internet. Auch ihre Routen und Zeiten sind nicht garantiert.',
  },
  handoff: {
    dialer: {
      title: 'Wähle die Nummer selbst',
      body: 'Falls sich die Telefon-App nicht geöffnet hat: Wähle diese Nummer selbst oder bitte jemanden in der Nähe darum.',
    },
    navigation: {
      title: 'Keine Navi-App geöffnet',
      body: 'Gib diese Koordinaten in eine Karten-App oder ins Navi deines Autos ein.',
      copy: 'Koordinaten kopieren',
    },
    share: {
      title: 'Teilen nicht möglich',
      body: 'Kopiere diesen Text und füge ihn in eine beliebige App ein.',
      copy: 'Text kopieren',
    },
  },
  search: {
    title: 'Suche',
    link: 'Ort oder Klinik suchen',
    linkHint: 'Geht ohne deinen Standort',
    field: 'Ort oder Klinik',
    example: 'z. B. Bozen',
    clear: 'Suche löschen',
    resultCount_one: '{{count}} Treffer',
    resultCount_other: '{{count}} Treffer',
    groups: { towns: 'Orte', hospitals: 'Kliniken', moreTowns: 'Weitere Orte' },
    empty: {
      title: 'Wo brauchst du Hilfe?',
      body: 'Gib einen Ort in Italien oder den Namen einer Klinik ein. Das geht auch ohne Netz.',
    },
    noMatch: {
      title: 'Kein Treffer',
      body: 'Prüfe die Schreibweise oder versuch einen größeren Ort in der Nähe. Stadtviertel und Ortsteile stehen nicht in der Liste.',
    },
  },
  whereAmI: {
    title: 'Sag der 112, wo du bist',
    linkHint: 'Koordinaten und weitere Nummern',
    lat: 'Breitengrad',
    lon: 'Längengrad',
    readNote: 'Die App sendet nichts an die 112. Lies die Zahlen vor, Ziffer für Ziffer.',
    noPositionNote:
      'Du kannst auch ohne Koordinaten anrufen. Nenne den Ort, eine Straße oder etwas Auffälliges in der Nähe.',
    fromTown: 'Etwa {{distance}} km {{direction}} des Zentrums von {{town}}',
    underOneKm: 'Weniger als 1 km vom Zentrum von {{town}}',
    directions: {
      north: 'nördlich',
      northEast: 'nordöstlich',
      east: 'östlich',
      southEast: 'südöstlich',
      south: 'südlich',
      southWest: 'südwestlich',
      west: 'westlich',
      northWest: 'nordwestlich',
    },
    phrasesTitle: 'Sag es auf Italienisch',
    phrases: {
      ambulance: 'Ich brauche einen Rettungswagen.',
      coordinates: 'Meine Koordinaten sind',
      lastCoordinates: 'Meine letzten bekannten Koordinaten sind',
      lost: 'Ich weiß nicht, wo ich bin.',
      noItalian: 'Ich spreche kein Italienisch.',
    },
    numbersTitle: 'Weitere Nummern',
    numbers: {
      ambulance: 'Rettungsdienst',
      nonUrgent: 'Nicht dringende Fälle, wo verfügbar',
      deaf: '112 Sordi, für Gehörlose. Braucht mobile Daten.',
    },
  },
  sosMessage: {
    help: 'Ich brauche Hilfe.',
    currentPosition: 'Mein ungefährer Standort:',
    lastKnownPosition: 'Letzter bekannter Standort:',
    noPosition: 'GPS-Standort nicht verfügbar.',
    map: 'Karte:',
    signature: 'Aus der App gesendet.',
    helpInOtherLanguage: 'Ho bisogno di aiuto.',
  },
  sos: {
    title: 'Um Hilfe bitten',
    action: 'Kontakte um Hilfe bitten',
    message: 'Deine Nachricht',
    recipients: 'Senden an',
    send_one: 'An {{count}} Kontakt senden',
    send_other: 'An {{count}} Kontakte senden',
    sendToNobody: 'Wähle einen Kontakt',
    composerNote:
      'Gleich öffnet sich deine SMS-App: Prüfe, ob alle eingetragen sind. SMS können Geld kosten, die Zustellung ist nicht garantiert.',
    locatingHint: 'Du musst nicht warten. Du kannst jetzt senden.',
    noPosition: 'Kein Standort. Tippe auf Senden und ergänze, wo du bist.',
    refreshPosition: 'Neu orten',
    sendAgain: 'Erneut senden',
    shareInstead: 'Mit anderer App teilen',
    textName: 'SMS an {{name}}',
    groupNote:
      'Ohne mobile Daten kann eine SMS an mehrere fehlschlagen. Du kannst jeder Person einzeln schreiben.',
    nextMessage: 'Zum Senden oder Teilen',
    followUp: {
      title: 'Genauerer Standort gefunden',
      body: 'Wir haben ihn erst nach deiner Nachricht gefunden.',
      action: 'Neuen Standort senden',
    },
    results: {
      sent: {
        title: 'Gesendet',
        body: 'Dein Handy hat die SMS an {{names}} gesendet. Wir wissen nicht, ob sie angekommen ist. Keine Antwort? Ruf an.',
      },
      cancelled: {
        title: 'Nicht gesendet',
        body: 'Die SMS an {{names}} wurde abgebrochen.',
      },
      unknown: {
        title: 'Status unbekannt',
        body: 'Das ist normal: Dein Handy meldet uns nicht, ob die SMS an {{names}} gesendet wurde. Sieh in deiner SMS-App nach oder ruf an.',
      },
      unavailable: {
        title: 'Dieses Handy kann keine SMS senden',
        body: 'Teile die Nachricht mit einer anderen App oder ruf jemanden an.',
      },
      failed: {
        title: 'SMS nicht gesendet',
        body: 'Deine SMS-App hat ein Problem gemeldet. Teile die Nachricht mit einer anderen App oder ruf jemanden an.',
      },
    },
  },
  share: {
    action: 'Standort teilen',
    waitBody: 'Das dauert höchstens 5 Sekunden. Dann wählst du eine App zum Teilen.',
    skip: 'Jetzt teilen',
  },
  contacts: {
    title: 'SOS-Kontakte',
    linkHint: 'Bis zu 5 Personen hinzufügen',
    usage: '{{used}} von {{max}}',
    add: 'Neuer Kontakt',
    full: 'Du hast 5 Kontakte, mehr geht nicht. Lösche einen, um einen neuen hinzuzufügen.',
    editName: '{{name}} bearbeiten',
    deleteName: '{{name}} löschen',
    storageNote: 'Die Kontakte sind verschlüsselt und nur auf diesem Handy gespeichert.',
    empty: {
      title: 'Wer soll Bescheid wissen?',
      body: 'Füge bis zu 5 Personen hinzu, denen du vertraust. Im Notfall schickst du ihnen in Sekunden deinen Standort per SMS.',
    },
    emptyForSos: {
      title: 'Noch keine Kontakte',
      body: 'Du hast noch keinen Kontakt für die SMS. Füge jemanden hinzu oder teile sofort deinen Standort.',
    },
    deletion: {
      title: '{{name}} löschen?',
      body: 'Diese Person bekommt dann keine SOS-Nachricht mehr von dir. Dein Adressbuch bleibt, wie es ist.',
    },
    unreadable: {
      title: 'Kontakte nicht lesbar',
      body: 'Es wurde nichts gelöscht. Versuch es erneut oder starte dein Handy neu.',
    },
    reset: {
      action: 'Mit leerer Liste beginnen',
      title: 'Alle SOS-Kontakte löschen?',
      body: 'Tu das nur, wenn ein neuer Versuch nicht hilft. Du musst sie danach neu anlegen.',
    },
  },
  contactForm: {
    editTitle: 'Kontakt ändern',
    manualEntry: 'Oder selbst eingeben',
    name: 'Name',
    phone: 'Rufnummer',
    save: 'Kontakt speichern',
    saveFailed:
      'Der Kontakt wurde nicht gespeichert. Deine Eingaben sind noch da: Versuch es erneut.',
    discard: {
      title: 'Ohne Speichern verlassen?',
      body: 'Deine Eingaben gehen verloren.',
      confirm: 'Verwerfen',
      cancel: 'Weiter bearbeiten',
    },
    errors: {
      nameEmpty: 'Gib einen Namen ein.',
      nameTooLong: 'Verwende höchstens 60 Zeichen.',
      phoneEmpty: 'Gib eine Rufnummer ein.',
      phoneCharacters: 'Verwende nur Ziffern, keine Buchstaben. Ein + geht nur am Anfang.',
      phoneShort: 'Die Nummer ist zu kurz. Notrufnummern wie die 112 können keine Kontakte sein.',
      phoneInvalid:
        'Die Nummer ist ungültig. Ist sie nicht aus Italien, beginne mit der Vorwahl des Landes, etwa +49.',
      phoneAmbiguous: 'Wähle unten, aus welchem Land die Nummer ist.',
      phoneDuplicate: 'Diese Nummer ist schon für {{name}} gespeichert.',
    },
  },
  phone: {
    whichCountry: 'Diese Ziffern passen zu zwei Ländern. Welche Nummer stimmt?',
    landlineNote: 'Im Festnetz kommen SMS vielleicht nicht an.',
    lineTypes: { mobile: 'Mobil', landline: 'Festnetz', other: 'Telefon' },
  },
  picker: {
    open: 'Aus Adressbuch wählen',
    denied:
      'Kein Zugriff auf das Adressbuch. Gib den Kontakt unten ein oder erlaube den Zugriff in den Einstellungen.',
    failed: 'Das Adressbuch ließ sich nicht öffnen. Gib den Kontakt unten ein.',
    noNumber: 'Dieser Kontakt hat keine Rufnummer. Gib sie unten ein.',
    choice: {
      title: 'Welche Nummer?',
      body: '{{name}} hat mehrere. Für SMS ist eine Handynummer am besten.',
    },
  },
  trackingOffer: {
    title: 'Nächstes Mal schneller',
    body: 'Mit laufender Ortung siehst du die nächste Notaufnahme, sobald du die App öffnest. Dein Standort bleibt auf diesem Handy.',
    accept: 'Einschalten',
    decline: 'Nein, danke',
  },
  settings: {
    title: 'Einstellungen',
    terms: 'Bedingungen und Datenschutz',
    tracking: {
      title: 'Laufende Ortung',
      body: 'Zeigt die nächste Notaufnahme, solange die App offen ist. Gibt nichts weiter.',
      paused: 'Pausiert, bis du den Standort in den Einstellungen des Handys erlaubst.',
    },
    route: {
      title: 'Route schätzen',
      body: 'Sendet deinen Standort und den der Notaufnahme an einen Routendienst.',
      noService: 'Diese Version der App hat keinen Routendienst.',
    },
  },
  language: {
    title: 'Sprache',
    note: 'Deine SOS-Nachricht nutzt diese Sprache und bittet auch auf Italienisch um Hilfe.',
    options: { system: 'System', it: 'Italiano', en: 'English', de: 'Deutsch' },
  },
  appearance: {
    title: 'Darstellung',
    options: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  },
  deleteData: {
    action: 'Meine Daten löschen',
    confirmation: {
      title: 'Deine Daten löschen?',
      body: 'Deine SOS-Kontakte, dein letzter Standort und deine Einstellungen werden von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
      action: 'Alles löschen',
    },
    failure: {
      title: 'Nicht alles wurde gelöscht',
      body: 'Einige Daten sind vielleicht noch auf diesem Handy. Versuch es erneut, wenn nötig nach einem Neustart.',
      action: 'Erneut versuchen',
    },
  },
  toast: {
    copied: 'Kopiert',
    notCopied: 'Kopieren ging nicht. Lies es vom Bildschirm ab.',
    settingsNotOpened:
      'Die Einstellungen ließen sich nicht öffnen. Öffne sie vom Startbildschirm aus.',
    settingNotSaved: 'Die Auswahl wurde nicht gespeichert. Sie gilt, bis du die App schließt.',
    contactSaved: 'Kontakt gespeichert',
    deleted: 'Gelöscht',
    notDeleted: 'Löschen ging nicht. Versuch es erneut.',
    dataDeleted: 'Deine Daten wurden gelöscht',
  },
  crash: {
    title: 'Etwas ging schief',
    body: 'Mit der Taste unten kannst du weiter die 112 anrufen. Es wurde nichts gelöscht.',
  },
};
