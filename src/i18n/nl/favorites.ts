export default {
  favorites: {
    add: 'Toevoegen',
    addPlace: 'Plaats toevoegen',
    emptyTitle: 'Nog geen favorieten',
    emptyBody:
      'Voeg je dorp, stad of kazerne toe. Je kunt dan kiezen om alleen daarvoor een alarm te krijgen.',
    places: 'Plaatsen',
    stations: 'Kazernes',
    title: { places: '{{name}}', stations: 'Kazerne {{name}}' },
    stationNote:
      'Volg je een kazerne, dan tellen ook de uitrukken naar andere plaatsen mee.',
    noIncidents: 'Geen meldingen deze week',
    remove: 'Verwijderen',
    added: '{{name}} toegevoegd aan favorieten',
    removed: '{{name}} verwijderd',
    undo: 'Ongedaan maken',
    only: 'Alleen favorieten meldingen',
    onlyOff: 'Nu: alarm voor de hele provincie',
    onlyCount_zero: 'Afgelopen week waren er geen',
    onlyCount_one: 'Afgelopen week was dat er {{count}}',
    onlyCount_other: 'Afgelopen week waren dat er {{count}}',
    onlyWithoutFavorites: 'Zonder favorieten krijg je geen enkel alarm',
    onlyMajorIncidents:
      'Zonder favorieten krijg je alleen een alarm bij grote incidenten',
    onlyWithoutPush: 'Je krijgt nu geen pushmeldingen',
  },
  addSheet: {
    title: 'Favoriet toevoegen',
    categories: {
      place: 'Plaats',
      municipality: 'Gemeente',
      station: 'Kazerne',
    },
    placeholders: {
      place: 'Zoek een dorp of stad',
      municipality: 'Zoek een gemeente',
      station: 'Zoek een kazerne',
    },
    allPlaces: '{{count}} plaatsen',
    empty: 'Niets gevonden voor ‘{{query}}’ in de provincie Groningen.',
  },
  history: {
    count_one: '{{count}} melding in de afgelopen week',
    count_other: '{{count}} meldingen in de afgelopen week',
    emptyBody: 'Nieuwe meldingen voor {{name}} verschijnen hier vanzelf.',
  },
} as const;
