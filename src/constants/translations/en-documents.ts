/** The long texts. A change of substance to `terms` or `privacy` needs a new `TERMS_VERSION`. */
export const enDocuments = {
  terms: {
    title: 'Terms of use',
    italyOnly: { title: 'Italy only', body: 'Abroad, results are not relevant.' },
    notAService: {
      title: 'Not an emergency service',
      body: 'Not affiliated with 112, hospitals or health authorities. In danger, call 112.',
    },
    sections: {
      medical: {
        title: 'No medical advice',
        body: 'The app gives no diagnosis, triage or treatment. It sorts emergency rooms by distance and does not choose the best hospital for your case.',
      },
      emergency: {
        title: 'In an emergency, call',
        body: 'Call 112 in Italy and the EU, or the local emergency number elsewhere. The app is not a public emergency service. CALL 112 only opens your phone’s dialer: you place the call, and the app does not send your position to 112.',
      },
      coverage: {
        title: 'Use it in Italy',
        body: 'The list covers Italy only. Do not use the search abroad: it may point to an Italian hospital that is of no use to you. Near a border, a foreign hospital that is not listed may be closer.',
      },
      catalog: {
        title: 'The list can be wrong',
        body: 'It may be incomplete or out of date. Opening, services and waiting times are not guaranteed. Distances are approximate straight lines, and depend on how well your phone knows its position.',
      },
      navigation: {
        title: 'Directions',
        body: 'GO opens a navigation app that is not ours and may need internet. Routes, road estimates and travel times are not guaranteed.',
      },
      messages: {
        title: 'Texts to your contacts',
        body: 'The app prepares a text and you send it. This needs SMS service, and location permission to include your position. Your operator may charge for it, and delivery is not guaranteed. Tell people before you add them.',
      },
      liability: {
        title: 'Responsibility',
        body: 'The app is provided as it is, as an aid. Never delay a call for help because of it. Nothing here limits the rights that the law gives you.',
      },
      changes: {
        title: 'Changes',
        body: 'When these terms change, the app asks you to accept them again. CALL 112 works whether or not you accept.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      stored: {
        title: 'What stays on your phone',
        body: 'Your SOS contacts (encrypted), your last position and your settings. There is no account, advertising or analytics.',
      },
      position: {
        title: 'When your position is read',
        body: 'When you ask for something that needs it. If you turn on location tracking, also while the app is open. Never in the background.',
      },
      sent: {
        title: 'What leaves your phone',
        body: 'Only if you turn on the route estimate, each search sends your coordinates and the hospital’s over HTTPS to a routing service, which also sees your IP address. Anything you text, share or open in another app is handled by that app. Map links open Google Maps.',
      },
      addressBook: {
        title: 'Your address book',
        body: 'The app keeps only the name and number that you choose.',
      },
      deletion: {
        title: 'Deleting your data',
        body: '“Delete my data” in Settings removes your contacts, your last position and your settings at any time.',
      },
    },
  },
  catalog: {
    title: 'Catalog and sources',
    size: '{{total}} emergency rooms',
    sizeHint: 'Stored on this phone, updated with the app',
    dataYear: 'Data from {{year}}',
    build: 'Catalog {{version}}, built {{date}}',
    limitsTitle: 'Limits',
    limits: {
      official: {
        title: 'Not an official list',
        body: 'It was compiled from public sources and is not the Ministry of Health’s list. Emergency rooms may have opened, closed or moved since.',
      },
      positions: {
        title: 'Locations',
        body: 'They mark the hospital, not the ER entrance, and some may be 1 km off or more. None was checked on site.',
      },
      labels: {
        title: 'Names and labels',
        body: 'Display names and labels such as “Children only” were assigned by an AI model from public data, and can be wrong.',
      },
    },
    creditsTitle: 'Data credits',
    credits: {
      facilities: {
        title: 'Emergency rooms',
        body: 'AGENAS; Ministero della Salute (IODL 2.0); © OpenStreetMap contributors (ODbL); Eurostat; ANNCSU; Regione Lombardia; OurAirports; and the open projects prontosoccorso_api, operatore-118, covid19-opendata-vaccini and Distance-project.',
      },
      borders: {
        title: 'Borders and islands',
        body: '© OpenStreetMap contributors (ODbL), via timezone-boundary-builder; ISTAT (CC BY), via openpolis.',
      },
      towns: {
        title: 'Towns',
        body: 'ISTAT; ANPR; GeoNames (CC BY 4.0); opendatasicilia.',
      },
    },
  },
};
