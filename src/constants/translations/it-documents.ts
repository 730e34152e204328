import type { enDocuments } from '@/constants/translations/en-documents';

export const itDocuments: typeof enDocuments = {
  terms: {
    title: 'Termini d’uso',
    italyOnly: { title: 'Solo in Italia', body: 'All’estero i risultati non sono validi.' },
    notAService: {
      title: 'Non è un servizio di emergenza',
      body: 'Nessun legame con il 112, gli ospedali o le autorità sanitarie. In pericolo, chiama il 112.',
    },
    sections: {
      medical: {
        title: 'Nessun consiglio medico',
        body: 'L’app non offre diagnosi, triage o cure. Ordina i pronto soccorso per distanza e non sceglie l’ospedale migliore per il tuo caso.',
      },
      emergency: {
        title: 'In emergenza, chiama',
        body: 'In Italia e nell’UE chiama il 112, altrove il numero di emergenza locale. L’app non è un servizio pubblico di emergenza. CHIAMA IL 112 apre solo il tastierino del telefono: la chiamata la fai tu, e l’app non invia la tua posizione al 112.',
      },
      coverage: {
        title: 'Usala in Italia',
        body: 'L’elenco copre solo l’Italia. Non usare la ricerca all’estero: potrebbe indicarti un ospedale italiano che non ti è utile. Vicino a un confine, un ospedale estero non in elenco potrebbe essere più vicino.',
      },
      catalog: {
        title: 'L’elenco può avere errori',
        body: 'Può essere incompleto o non aggiornato. Apertura, servizi e tempi di attesa non sono garantiti. Le distanze sono approssimative, in linea d’aria, e dipendono da quanto è precisa la posizione del telefono.',
      },
      navigation: {
        title: 'Indicazioni stradali',
        body: 'VAI apre un’app di navigazione che non è nostra e può richiedere internet. Percorsi, stime e tempi di viaggio non sono garantiti.',
      },
      messages: {
        title: 'SMS ai tuoi contatti',
        body: 'L’app prepara un SMS e tu lo invii. Serve il servizio SMS e, per inserire dove sei, il permesso di usare la posizione. Il tuo operatore può addebitare un costo e la consegna non è garantita. Avvisa le persone prima di aggiungerle.',
      },
      liability: {
        title: 'Responsabilità',
        body: 'L’app è fornita così com’è, come aiuto. Non ritardare mai una chiamata di soccorso per usarla. Nulla in questi termini limita i diritti che la legge ti riconosce.',
      },
      changes: {
        title: 'Modifiche',
        body: 'Quando questi termini cambiano, l’app ti chiede di accettarli di nuovo. CHIAMA IL 112 funziona anche se non li accetti.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      stored: {
        title: 'Cosa resta sul telefono',
        body: 'I contatti SOS (cifrati), la tua ultima posizione e le impostazioni. Non ci sono account, pubblicità o statistiche d’uso.',
      },
      position: {
        title: 'Quando viene letta la posizione',
        body: 'Quando chiedi qualcosa per cui serve. Se attivi la posizione automatica, anche mentre l’app è aperta. Mai in background.',
      },
      sent: {
        title: 'Cosa esce dal telefono',
        body: 'Solo se attivi la stima del percorso, ogni ricerca invia via HTTPS le tue coordinate e quelle dell’ospedale al servizio che la calcola, che vede anche il tuo indirizzo IP. Ciò che invii, condividi o apri in un’altra app è gestito da quell’app. I link alla mappa aprono Google Maps.',
      },
      addressBook: {
        title: 'La tua rubrica',
        body: 'L’app salva solo il nome e il numero che scegli.',
      },
      deletion: {
        title: 'Eliminare i tuoi dati',
        body: 'Con “Elimina i miei dati”, nelle Impostazioni, rimuovi quando vuoi i contatti, l’ultima posizione e le impostazioni.',
      },
    },
  },
  catalog: {
    title: 'Catalogo e fonti',
    size: '{{total}} pronto soccorso',
    sizeHint: 'Salvati su questo telefono, aggiornati con l’app',
    dataYear: 'Dati del {{year}}',
    build: 'Catalogo {{version}} · {{date}}',
    limitsTitle: 'Limiti',
    limits: {
      official: {
        title: 'Non è un elenco ufficiale',
        body: 'È ricavato da fonti pubbliche e non è l’elenco del Ministero della Salute. Nel frattempo alcuni pronto soccorso possono aver aperto, chiuso o cambiato sede.',
      },
      positions: {
        title: 'Posizioni',
        body: 'Indicano l’ospedale, non l’ingresso del pronto soccorso. Per alcune l’errore può essere di 1 km o più. Nessuna è stata verificata sul posto.',
      },
      labels: {
        title: 'Nomi ed etichette',
        body: 'I nomi mostrati e le etichette come “Solo bambini” sono stati assegnati da un modello di IA in base a dati pubblici, e possono essere sbagliati.',
      },
    },
    creditsTitle: 'Fonti dei dati',
    credits: {
      facilities: {
        title: 'Pronto soccorso',
        body: 'AGENAS; Ministero della Salute (IODL 2.0); © contributori di OpenStreetMap (ODbL); Eurostat; ANNCSU; Regione Lombardia; OurAirports; e i progetti aperti prontosoccorso_api, operatore-118, covid19-opendata-vaccini e Distance-project.',
      },
      borders: {
        title: 'Confini e isole',
        body: '© contributori di OpenStreetMap (ODbL), tramite timezone-boundary-builder; ISTAT (CC BY), tramite openpolis.',
      },
      towns: {
        title: 'Comuni',
        body: 'ISTAT; ANPR; GeoNames (CC BY 4.0); opendatasicilia.',
      },
    },
  },
};
