import type { Translations } from '@/constants/translations/en';
import { itDocuments } from '@/constants/translations/it-documents';

export const it: Translations = {
  ...itDocuments,
  locale: 'it-IT',
  common: {
    appName: 'ProntoVicino',
    back: 'Indietro',
    cancel: 'Annulla',
    close: 'Chiudi',
    delete: 'Elimina',
    done: 'Fine',
    retry: 'Riprova',
    openSettings: 'Apri impostazioni',
    km: '{{distanceKm, number}}\u00a0km',
    version: 'Versione {{version}}',
    callName: 'Chiama {{name}}',
    copyCoordinates: 'Copia coordinate',
    followsPhone: 'Come sul telefono',
  },
  time: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
    age: {
      minutes_one: '{{count}} minuto fa',
      minutes_other: '{{count}} minuti fa',
      hours_one: '{{count}} ora fa',
      hours_other: '{{count}} ore fa',
      days_one: '{{count}} giorno fa',
      days_other: '{{count}} giorni fa',
      unknown: 'orario incerto',
    },
  },
  call: {
    button: 'CHIAMA IL 112',
    advice: 'In pericolo di vita chiama, non guidare.',
  },
  welcome: {
    title: 'Il pronto soccorso più vicino in Italia, anche offline',
    termsChanged: 'I termini sono cambiati. Leggili e accettali di nuovo.',
    accept: 'Accetta',
  },
  home: {
    prompt: 'Serve un pronto soccorso?',
    findNearest: 'Trova pronto soccorso',
    nearestNow: 'Il più vicino ora',
    closerFacility: 'Più vicino, a {{distance}}: {{name}} ({{limits}}).',
  },
  coverage: {
    inside: { title: 'Sei in Italia.', body: 'La ricerca funziona offline.' },
    outside: { title: 'Non sei in Italia.', body: 'L’app copre solo l’Italia.' },
    unknown: { title: 'Posizione sconosciuta.', body: 'L’app copre solo l’Italia.' },
  },
  position: {
    locating: 'Cerchiamo la tua posizione',
    locatingHint: 'All’aperto o vicino a una finestra si fa prima.',
    useLastKnown: 'Usa l’ultima posizione',
    takenAt: 'Posizione: {{details}}',
    accuracyUnknown: 'precisione non nota',
    refresh: 'Aggiorna',
    refreshing: 'Aggiorno…',
    stale: {
      title: 'Ultima posizione nota, {{age}}.',
      locating: 'Ne cerchiamo una più recente.',
      located: 'Ora potresti essere altrove.',
      failed: 'Non è stato possibile aggiornarla.',
    },
    lowAccuracy: {
      title: 'Posizione imprecisa.',
      signal: 'L’errore può essere di chilometri. Vai all’aperto e aggiorna.',
      permission:
        'L’errore può essere di chilometri. Consenti la posizione esatta nelle impostazioni del telefono.',
    },
  },
  locationProblem: {
    turnOn: 'Attiva posizione',
    allow: 'Consenti posizione',
    refused: {
      title: 'Posizione non consentita',
      body: 'Consenti l’accesso per trovare il pronto soccorso più vicino.',
    },
    switchedOff: {
      title: 'La posizione è disattivata',
      body: 'Attivala nelle impostazioni del telefono. Su iPhone: Privacy e sicurezza, poi Localizzazione.',
    },
    notFound: {
      title: 'Posizione non trovata',
      body: 'Vai all’aperto o vicino a una finestra e riprova, oppure cerca per comune. Puoi sempre chiamare il 112.',
    },
  },
  border: {
    title: 'Sei vicino al confine.',
    body: 'Oltre confine potrebbe esserci un ospedale più vicino. L’elenco copre solo l’Italia.',
  },
  abroad: {
    call: 'Chiama i soccorsi locali',
    dismiss: 'Vedi l’elenco italiano',
    listLabel: 'Non valido all’estero.',
    abroad: {
      title: 'Non sei in Italia',
      body: 'L’app elenca solo i pronto soccorso italiani. Dove sei potrebbe essercene uno molto più vicino. Il 112 funziona in tutta l’UE; altrove usa il numero di emergenza locale.',
      listNote: 'Vedi solo i pronto soccorso italiani.',
    },
    uncertain: {
      title: 'Forse non sei in Italia',
      body: 'La tua posizione è incerta e sembra fuori dall’Italia. L’app elenca solo i pronto soccorso italiani. Il 112 funziona in tutta l’UE; altrove usa il numero di emergenza locale.',
      listNote: 'Forse non sei in Italia, e qui ci sono solo i pronto soccorso italiani.',
    },
    sanMarino: {
      title: 'Sei a San Marino',
      body: 'San Marino non è in Italia e ha un suo ospedale, che l’app non elenca. I pronto soccorso italiani sono poco lontani.',
      listNote:
        'Questi pronto soccorso italiani sono poco lontani, ma l’ospedale di San Marino potrebbe essere più vicino.',
    },
    vaticanCity: {
      title: 'Sei in Vaticano',
      body: 'Il Vaticano non è in Italia, ma i pronto soccorso di Roma sono vicini.',
      listNote: 'Dal Vaticano, però, i pronto soccorso di Roma sono vicini.',
    },
  },
  results: {
    title: 'Pronto soccorso vicini',
    straightLine: 'in linea d’aria',
    primary: {
      nearest: 'Il più vicino',
      nearestGeneral: 'PS generale più vicino',
      nearestByLand: 'Il più vicino via terra',
    },
    primaryBelow:
      'I più vicini non sono per tutti o non si raggiungono via terra. Quello in evidenza è più in basso.',
    beyondList: 'Oltre i cinque più vicini',
    distanceNote:
      'Le distanze sono in linea d’aria. Laghi e montagne possono allungare molto la strada. Le etichette non sono consigli medici.',
    dedicated: {
      title: 'Bambini e gravidanza',
      note: 'Anche i pronto soccorso generali visitano i bambini.',
    },
    town: {
      title: 'Vicino a {{town}}',
      noticeTitle: 'Distanze dal centro di {{town}},',
      noticeBody: 'non da dove sei tu.',
    },
  },
  route: {
    loading: 'Stima del percorso…',
    unavailable: 'Stima non disponibile',
    ok: 'Su strada {{distance}} · {{duration}}',
  },
  facility: {
    go: 'VAI',
    goTo: 'VAI a {{name}}',
    acrossWater: 'Non raggiungibile via terra',
    noRoad: 'Non ci si arriva su strada. In emergenza chiama il 112.',
    limits: {
      pediatric: 'Solo bambini',
      obstetric: 'Solo gravidanza e parto',
      motherAndChild: 'Gravidanza e bambini',
      eye: 'Solo occhi',
      orthopedic: 'Solo ossa e articolazioni',
      cardiac: 'Solo cuore',
      infectious: 'Solo malattie infettive',
      first_aid: 'Casi lievi, può chiudere di notte',
    },
    types: {
      general: 'Pronto soccorso generale',
      pediatric: 'Pronto soccorso pediatrico',
      obstetric: 'Pronto soccorso ostetrico',
      motherAndChild: 'Pronto soccorso ostetrico e pediatrico',
      eye: 'Pronto soccorso oculistico',
      orthopedic: 'Pronto soccorso ortopedico',
      cardiac: 'Pronto soccorso cardiologico',
      infectious: 'Pronto soccorso malattie infettive',
      first_aid: 'Punto di primo intervento',
    },
  },
  detail: {
    title: 'Pronto soccorso',
    share: 'Condividi',
    coordinates: 'Coordinate',
    noAddress: 'Indirizzo non noto',
    fromTown: 'in linea d’aria dal centro di {{town}}',
    fromStalePosition: 'in linea d’aria dalla tua ultima posizione nota ({{age}})',
    limitNote: 'Non è un pronto soccorso generale.',
    firstAidNote: 'Non ha tutti i servizi di un pronto soccorso.',
    approximate: {
      title: 'Posizione indicativa.',
      body: 'L’errore può essere di circa 1 km. Controlla l’indirizzo e segui i cartelli “Pronto Soccorso”.',
    },
    disclaimer:
      'Apertura, servizi e tempi di attesa non sono garantiti. Il navigatore può richiedere internet, e nemmeno i suoi percorsi e tempi sono garantiti.',
  },
  handoff: {
    dialer: {
      title: 'Chiama da qualsiasi telefono',
      body: 'Se la schermata di chiamata non si è aperta, componi tu questo numero o chiedi a chi hai vicino.',
    },
    navigation: {
      title: 'Il navigatore non si è aperto',
      body: 'Scrivi o incolla queste coordinate in un’app di mappe o nel navigatore dell’auto.',
      copy: 'Copia coordinate',
    },
    share: {
      title: 'Impossibile condividere',
      body: 'Copia questo testo e incollalo in qualsiasi app.',
      copy: 'Copia testo',
    },
  },
  search: {
    title: 'Cerca',
    link: 'Cerca comune o ospedale',
    linkHint: 'Funziona senza la tua posizione',
    field: 'Comune o ospedale',
    example: 'Firenze, Niguarda…',
    clear: 'Cancella la ricerca',
    resultCount_one: '{{count}} risultato',
    resultCount_other: '{{count}} risultati',
    groups: { towns: 'Comuni', hospitals: 'Ospedali', moreTowns: 'Altri comuni' },
    empty: {
      title: 'Dove ti serve un pronto soccorso?',
      body: 'Scrivi il nome di un comune italiano o di un ospedale. Funziona anche senza campo.',
    },
    noMatch: {
      title: 'Nessun risultato',
      body: 'Controlla il nome o prova con un comune vicino più grande. Quartieri e frazioni non sono in elenco.',
    },
  },
  whereAmI: {
    title: 'Di’ al 112 dove sei',
    linkHint: 'Coordinate e altri numeri',
    lat: 'Latitudine',
    lon: 'Longitudine',
    readNote: 'L’app non invia nulla al 112. Leggi i numeri a voce alta, una cifra alla volta.',
    noPositionNote:
      'Puoi chiamare anche senza coordinate. Di’ il comune, una via o un punto di riferimento.',
    fromTown: 'Circa {{distance}} km a {{direction}} del centro di {{town}}',
    underOneKm: 'A meno di 1 km dal centro di {{town}}',
    directions: {
      north: 'nord',
      northEast: 'nord-est',
      east: 'est',
      southEast: 'sud-est',
      south: 'sud',
      southWest: 'sud-ovest',
      west: 'ovest',
      northWest: 'nord-ovest',
    },
    phrasesTitle: 'Dillo in italiano',
    phrases: {
      ambulance: 'Mi serve un’ambulanza.',
      coordinates: 'Le mie coordinate sono',
      lastCoordinates: 'Le mie ultime coordinate note sono',
      lost: 'Non so dove sono.',
      noItalian: 'Non parlo italiano.',
    },
    numbersTitle: 'Altri numeri',
    numbers: {
      ambulance: 'Ambulanza',
      nonUrgent: 'Cure non urgenti, dove attivo',
      deaf: '112 Sordi, per persone sorde. Servono i dati mobili.',
    },
  },
  sosMessage: {
    help: 'Ho bisogno di aiuto.',
    currentPosition: 'La mia posizione approssimativa:',
    lastKnownPosition: 'La mia ultima posizione nota:',
    noPosition: 'Posizione GPS non disponibile.',
    map: 'Mappa:',
    signature: 'Inviato dall’app.',
    helpInOtherLanguage: 'I need help.',
  },
  sos: {
    title: 'Chiedi aiuto',
    action: 'Chiedi aiuto ai miei contatti',
    message: 'Il tuo messaggio',
    recipients: 'Invia a',
    send_one: 'Invia a {{count}} contatto',
    send_other: 'Invia a {{count}} contatti',
    sendToNobody: 'Scegli un contatto',
    composerNote:
      'Si aprirà l’app dei messaggi: controlla che ci siano tutti i contatti. Gli SMS possono avere un costo e la consegna non è garantita.',
    locatingHint: 'Non serve aspettare. Puoi inviare subito.',
    noPosition: 'La tua posizione non è disponibile. Scrivi nel messaggio dove sei.',
    refreshPosition: 'Aggiorna posizione',
    sendAgain: 'Invia di nuovo',
    shareInstead: 'Condividi con un’altra app',
    textName: 'Scrivi a {{name}}',
    groupNote:
      'Senza dati mobili un messaggio di gruppo può non partire. Puoi scrivere a una persona alla volta.',
    nextMessage: 'Da inviare o condividere',
    followUp: {
      title: 'C’è una posizione più precisa',
      body: 'L’abbiamo trovata dopo il tuo messaggio.',
      action: 'Invia la nuova posizione',
    },
    results: {
      sent: {
        title: 'Inviato',
        body: 'Il telefono ha inviato l’SMS a {{names}}. Non sappiamo se è arrivato. Nessuna risposta? Chiama.',
      },
      cancelled: {
        title: 'Annullato',
        body: 'L’SMS per {{names}} non è stato inviato.',
      },
      unknown: {
        title: 'Esito non noto',
        body: 'È normale: il telefono non ci dice se l’SMS per {{names}} è partito. Controlla nell’app dei messaggi, oppure chiama.',
      },
      unavailable: {
        title: 'Questo telefono non può inviare SMS',
        body: 'Condividi il messaggio con un’altra app, oppure chiama qualcuno.',
      },
      failed: {
        title: 'L’SMS non è partito',
        body: 'L’app dei messaggi ha segnalato un problema. Condividi il messaggio con un’altra app, oppure chiama qualcuno.',
      },
    },
  },
  share: {
    action: 'Condividi la mia posizione',
    hint: 'Con qualsiasi app, anche senza contatti',
    waitBody: 'Bastano al massimo 5 secondi. Poi scegli con quale app condividere.',
    skip: 'Condividi ora',
  },
  contacts: {
    title: 'Contatti SOS',
    linkHint: 'Aggiungi fino a 5 persone',
    usage: '{{used}} su {{max}}',
    add: 'Aggiungi contatto',
    full: 'Hai 5 contatti, il massimo. Eliminane uno per aggiungerne un altro.',
    editName: 'Modifica {{name}}',
    deleteName: 'Elimina {{name}}',
    storageNote: 'I contatti sono cifrati e salvati solo su questo telefono.',
    empty: {
      title: 'Chi vuoi avvisare?',
      body: 'Aggiungi fino a 5 persone di fiducia. In emergenza puoi inviare loro la tua posizione via SMS in pochi secondi.',
    },
    emptyForSos: {
      title: 'Prima aggiungi un contatto',
      body: 'Non hai ancora nessuno a cui scrivere. Aggiungi una persona o condividi subito la tua posizione.',
    },
    deletion: {
      title: 'Eliminare {{name}}?',
      body: 'Non potrai più inviare SOS a questa persona. La tua rubrica non cambia.',
    },
    unreadable: {
      title: 'Impossibile leggere i contatti',
      body: 'Non è stato eliminato nulla. Riprova o riavvia il telefono.',
    },
    reset: {
      action: 'Riparti da un elenco vuoto',
      title: 'Eliminare i contatti salvati?',
      body: 'Fallo solo se riprovare non serve. Dovrai aggiungerli di nuovo.',
    },
  },
  contactForm: {
    editTitle: 'Modifica contatto',
    manualEntry: 'Oppure scrivilo tu',
    name: 'Nome',
    phone: 'Numero di telefono',
    save: 'Salva contatto',
    saveFailed: 'Il contatto non è stato salvato. Quello che hai scritto è ancora qui: riprova.',
    discard: {
      title: 'Uscire senza salvare?',
      body: 'Perderai quello che hai scritto.',
      confirm: 'Non salvare',
      cancel: 'Continua a scrivere',
    },
    errors: {
      nameEmpty: 'Inserisci un nome.',
      nameTooLong: 'Usa al massimo 60 caratteri.',
      phoneEmpty: 'Inserisci un numero di telefono.',
      phoneCharacters: 'Usa solo cifre, senza lettere. Il + va solo all’inizio.',
      phoneShort:
        'Il numero è troppo corto. I numeri di emergenza come il 112 non possono essere contatti.',
      phoneInvalid: 'Il numero non è valido. Se è estero, inizia con il prefisso, per esempio +44.',
      phoneAmbiguous: 'Scegli qui sotto il paese di questo numero.',
      phoneDuplicate: 'Questo numero è già salvato per {{name}}.',
    },
  },
  phone: {
    whichCountry: 'Queste cifre valgono in due paesi. Qual è il numero giusto?',
    landlineNote: 'Un numero fisso potrebbe non ricevere SMS.',
    lineTypes: { mobile: 'Cellulare', landline: 'Fisso', other: 'Telefono' },
  },
  picker: {
    open: 'Scegli dalla rubrica',
    denied:
      'L’accesso alla rubrica non è consentito. Scrivi il contatto qui sotto o consenti l’accesso nelle impostazioni.',
    failed: 'La rubrica non si è aperta. Scrivi il contatto qui sotto.',
    noNumber: 'Questo contatto non ha un numero. Scrivilo qui sotto.',
    choice: {
      title: 'Quale numero?',
      body: '{{name}} ne ha più di uno. Per gli SMS è meglio un cellulare.',
    },
  },
  trackingOffer: {
    title: 'La prossima volta fai prima',
    body: 'Con la posizione automatica vedi il pronto soccorso più vicino appena apri l’app. La tua posizione resta su questo telefono.',
    accept: 'Attiva',
    decline: 'No, grazie',
  },
  settings: {
    title: 'Impostazioni',
    terms: 'Termini e privacy',
    tracking: {
      title: 'Posizione automatica',
      body: 'Mostra il pronto soccorso più vicino mentre l’app è aperta. Non condivide nulla.',
      paused: 'In pausa finché non consenti la posizione nelle impostazioni del telefono.',
    },
    route: {
      title: 'Stima del percorso',
      body: 'Invia la tua posizione e quella del pronto soccorso al servizio che calcola il percorso.',
      noService: 'Non disponibile in questa versione dell’app.',
    },
  },
  language: {
    title: 'Lingua',
    note: 'Il messaggio SOS usa questa lingua e chiede aiuto anche in inglese.',
    options: { system: 'Sistema', it: 'Italiano', en: 'English', de: 'Deutsch' },
  },
  appearance: {
    title: 'Aspetto',
    options: { system: 'Sistema', light: 'Chiaro', dark: 'Scuro' },
  },
  deleteData: {
    action: 'Elimina i miei dati',
    confirmation: {
      title: 'Eliminare i tuoi dati?',
      body: 'Elimini da questo telefono i contatti SOS, l’ultima posizione e le impostazioni. Non potrai recuperarli.',
      action: 'Elimina tutto',
    },
    failure: {
      title: 'Non è stato eliminato tutto',
      body: 'Alcuni dati potrebbero essere ancora su questo telefono. Riprova, se serve dopo averlo riavviato.',
      action: 'Riprova',
    },
  },
  toast: {
    copied: 'Copiato',
    notCopied: 'Copia non riuscita. Leggi dallo schermo.',
    settingsNotOpened:
      'Le impostazioni non si sono aperte. Aprile dalla schermata Home del telefono.',
    settingNotSaved: 'La scelta non è stata salvata. Vale finché non chiudi l’app.',
    contactSaved: 'Contatto salvato',
    deleted: 'Eliminato',
    notDeleted: 'Impossibile eliminare. Riprova.',
    dataDeleted: 'I tuoi dati sono stati eliminati',
  },
  crash: {
    title: 'Qualcosa non ha funzionato',
    body: 'Puoi ancora chiamare il 112 con il pulsante qui sotto. I tuoi contatti sono al sicuro.',
  },
};
