import type { enDocuments } from '@/constants/translations/en-documents';

export const deDocuments: typeof enDocuments = {
  terms: {
    title: 'Bedingungen',
    italyOnly: {
      title: 'Nur für Italien',
      body: 'Außerhalb Italiens gelten die Ergebnisse nicht.',
    },
    notAService: {
      title: 'Kein Notdienst',
      body: 'Die App gehört nicht zur 112, zu Kliniken oder Behörden. Ruf bei Gefahr die 112 an.',
    },
    sections: {
      medical: {
        title: 'Kein ärztlicher Rat',
        body: 'Die App bietet keine Diagnose, Triage oder Behandlung. Sie sortiert Notaufnahmen nach Entfernung und wählt nicht das beste Krankenhaus für deinen Fall.',
      },
      emergency: {
        title: 'Im Notfall anrufen',
        body: 'Wähle in Italien und der EU die 112, anderswo den örtlichen Notruf. Die App ist kein öffentlicher Notdienst. 112 ANRUFEN öffnet nur die Telefon-App: Du rufst selbst an, und die App sendet deinen Standort nicht an die 112.',
      },
      coverage: {
        title: 'Nur in Italien nutzen',
        body: 'Die Liste gilt nur für Italien. Nutze die Suche nicht in anderen Ländern: Sie kann ein italienisches Krankenhaus zeigen, das dir nichts nützt. Nahe einer Grenze kann ein Krankenhaus im Nachbarland näher sein, das nicht in der Liste steht.',
      },
      catalog: {
        title: 'Die Liste kann Fehler haben',
        body: 'Sie kann unvollständig oder veraltet sein. Öffnung, Leistungen und Wartezeiten sind nicht garantiert. Entfernungen sind ungefähre Luftlinien und hängen davon ab, wie genau dein Handy seinen Standort kennt.',
      },
      navigation: {
        title: 'Navigation',
        body: 'LOS öffnet eine Navi-App, die nicht von uns ist und vielleicht Internet braucht. Routen, Schätzungen und Fahrzeiten sind nicht garantiert.',
      },
      messages: {
        title: 'SMS an deine Kontakte',
        body: 'Die App bereitet eine SMS vor, und du sendest sie. Dafür muss dein Handy SMS senden können. Dein Standort steht nur darin, wenn du den Zugriff erlaubst. Dein Anbieter kann Kosten berechnen, und die Zustellung ist nicht garantiert. Sag den Personen Bescheid, bevor du sie hinzufügst.',
      },
      liability: {
        title: 'Haftung',
        body: 'Die App ist ein Hilfsmittel und wird so bereitgestellt, wie sie ist. Verzögere ihretwegen nie einen Notruf. Deine gesetzlichen Rechte bleiben unberührt.',
      },
      changes: {
        title: 'Änderungen',
        body: 'Wenn sich diese Bedingungen ändern, bittet dich die App erneut um Zustimmung. 112 ANRUFEN geht auch ohne Zustimmung.',
      },
    },
  },
  privacy: {
    title: 'Datenschutz',
    sections: {
      stored: {
        title: 'Was auf dem Handy bleibt',
        body: 'Deine SOS-Kontakte (verschlüsselt), dein letzter Standort und deine Einstellungen. Es gibt kein Konto, keine Werbung und keine Nutzungsanalyse.',
      },
      position: {
        title: 'Wann die App dich ortet',
        body: 'Wenn du etwas aufrufst, das deinen Standort braucht. Mit laufender Ortung auch, solange die App offen ist. Nie im Hintergrund.',
      },
      sent: {
        title: 'Was das Handy verlässt',
        body: 'Nur wenn du die Routenschätzung („Route schätzen“) einschaltest, sendet jede Suche deine Koordinaten und die des Krankenhauses über HTTPS an einen Routendienst. Er sieht auch deine IP-Adresse. Was du in einer anderen App sendest, teilst oder öffnest, verarbeitet diese App. Kartenlinks öffnen Google Maps.',
      },
      addressBook: {
        title: 'Dein Adressbuch',
        body: 'Die App speichert nur den Namen und die Nummer, die du auswählst.',
      },
      deletion: {
        title: 'Daten löschen',
        body: 'Mit „Meine Daten löschen“ in den Einstellungen entfernst du jederzeit deine Kontakte, deinen letzten Standort und deine Einstellungen.',
      },
    },
  },
  catalog: {
    title: 'Katalog und Quellen',
    size: '{{total}} Notaufnahmen',
    sizeHint: 'Auf diesem Handy gespeichert, mit der App aktualisiert',
    dataYear: 'Daten von {{year}}',
    build: 'Katalog {{version}}, erstellt am {{date}}',
    limitsTitle: 'Gut zu wissen',
    limits: {
      official: {
        title: 'Keine amtliche Liste',
        body: 'Sie stammt aus öffentlichen Quellen und ist nicht die Liste des Ministeriums für Gesundheit. Notaufnahmen können inzwischen neu eröffnet, geschlossen oder umgezogen sein.',
      },
      positions: {
        title: 'Standorte',
        body: 'Sie zeigen das Krankenhaus, nicht den Eingang der Notaufnahme. Manche können um 1 km oder mehr abweichen. Keiner wurde vor Ort geprüft.',
      },
      labels: {
        title: 'Namen und Hinweise',
        body: 'Die angezeigten Namen und Hinweise wie „Nur Kinder“ hat ein KI-Modell anhand öffentlicher Daten vergeben. Sie können falsch sein.',
      },
    },
    creditsTitle: 'Quellen',
    credits: {
      facilities: {
        title: 'Notaufnahmen',
        body: 'AGENAS; Ministero della Salute (IODL 2.0); © OpenStreetMap-Mitwirkende (ODbL); Eurostat; ANNCSU; Regione Lombardia; OurAirports; und die offenen Projekte prontosoccorso_api, operatore-118, covid19-opendata-vaccini und Distance-project.',
      },
      borders: {
        title: 'Grenzen und Inseln',
        body: '© OpenStreetMap-Mitwirkende (ODbL), über timezone-boundary-builder; ISTAT (CC BY), über openpolis.',
      },
      towns: {
        title: 'Orte',
        body: 'ISTAT; ANPR; GeoNames (CC BY 4.0); opendatasicilia.',
      },
    },
  },
};
