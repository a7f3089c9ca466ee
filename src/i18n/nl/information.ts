export default {
  information: {
    help: {
      title: 'Uitleg en afkortingen',
      sections: [
        {
          heading: 'Sirene gehoord, geen melding?',
          items: [
            {
              title: 'Niet elke rit komt op de pieper',
              text: 'In het noorden krijgen ambulances en politie de meeste ritten niet via P2000. Je ziet hier dus vooral de brandweer.',
            },
            {
              title: 'Ambulance',
              text: 'Meestal zie je alleen de waarschuwing aan een brugwachter dat er een ambulance met spoed aankomt, of de oproep van een traumahelikopter.',
            },
            {
              title: 'Politie',
              text: 'De politie stuurt vooral persalarmen bij ongevallen.',
            },
          ],
        },
        {
          heading: 'Prioriteit',
          items: [
            {
              title: 'Prio 1',
              text: 'Met spoed, meestal met zwaailicht en sirene. In het bericht staat P 1, A0 of A1.',
            },
            {
              title: 'Prio 2',
              text: 'Direct op weg, meestal zonder sirene. In het bericht staat P 2 of A2.',
            },
            {
              title: 'Prio 3',
              text: 'Geen spoed, of gepland vervoer. In het bericht staat P 3 tot en met P 5, B, B1 of B2.',
            },
          ],
        },
        {
          heading: 'Opschaling',
          items: [
            {
              title: 'Middelbrand',
              text: 'Er zijn twee tankautospuiten nodig. De schaal gaat over de inzet, niet over de schade.',
            },
            {
              title: 'Grote brand',
              text: 'Er zijn drie tankautospuiten nodig.',
            },
            {
              title: 'Zeer grote brand',
              text: 'Er zijn vier of meer tankautospuiten nodig. Ongevallen kennen dezelfde drie stappen.',
            },
          ],
        },
        {
          heading: 'GRIP',
          items: [
            {
              title: 'GRIP 1',
              text: 'De hulpdiensten vormen ter plaatse één leiding.',
            },
            {
              title: 'GRIP 2',
              text: 'Het incident heeft ook gevolgen voor de omgeving.',
            },
            {
              title: 'GRIP 3',
              text: 'Grote groepen inwoners lopen gevaar. De burgemeester leidt een beleidsteam.',
            },
            {
              title: 'GRIP 4 en 5',
              text: 'Het incident raakt meerdere gemeenten (4) of veiligheidsregio’s (5).',
            },
          ],
        },
      ],
    },
    privacy: {
      title: 'Privacy',
      sections: [
        {
          heading: 'Op je toestel',
          items: [
            {
              title: 'Geen account, geen tracking',
              text: 'Torenwacht vraagt niet wie of waar je bent en houdt geen profiel van je bij.',
            },
            {
              title: 'Je instellingen',
              text: 'Je instellingen, je favorieten en de meldingen van de afgelopen week staan op je toestel.',
            },
          ],
        },
        {
          heading: 'Op de server',
          items: [
            {
              title: 'Alleen als pushmeldingen aanstaan',
              text: 'De server bewaart dan een willekeurige installatiecode, het pushadres en het besturingssysteem van je toestel, en je alarmkeuzes: diensten, plaatsen, kazernes, alarmtoon en filters.',
            },
            {
              title: 'Gegevens verwijderen',
              text: 'Zet pushmeldingen uit, dan wist de server deze gegevens. Na 180 dagen zonder gebruik gebeurt dat vanzelf.',
            },
            {
              title: 'Zoeken',
              text: 'Je zoekwoorden gaan naar de server. Die bewaart ze niet, en je IP-adres ook niet.',
            },
          ],
        },
        {
          heading: 'Bij anderen',
          items: [
            {
              title: 'Apple en Google',
              text: 'Zij bezorgen de pushmeldingen en zien daarbij het pushadres en de inhoud. Dat adres blijft bij hen bekend zolang de app op je toestel staat.',
            },
            {
              title: 'Mapbox',
              text: 'Mapbox levert de kaart, ziet daarbij je IP-adres en het getoonde gebied, en telt het gebruik met een eigen code. De telemetrie van Mapbox staat uit.',
            },
            {
              title: 'Advertenties',
              text: 'Ze komen van onze eigen server en zijn voor iedereen hetzelfde. Een adverteerder ziet je pas als je zijn link opent.',
            },
          ],
        },
        {
          heading: 'In de meldingen',
          items: [
            {
              title: 'Betrokkenen',
              text: 'Telefoonnummers en de postcodeletters in berichten voor de ambulance worden afgeschermd. De kaart wijst hooguit een straat of hectometerpaal aan. Na 30 dagen wordt een melding verwijderd.',
            },
          ],
        },
      ],
    },
    credits: {
      title: 'Bronnen en licenties',
      sections: [
        {
          heading: 'Gegevens',
          items: [
            {
              title: 'Meldingen',
              text: 'P2000 is het openbare alarmeringsnetwerk van de hulpdiensten. Torenwacht is onafhankelijk en hoort niet bij een hulpdienst of overheid.',
            },
            {
              title: 'Plaatsen, straten en wegen',
              text: 'Bevat bewerkte gegevens van Kadaster, CBS en Rijkswaterstaat. De gemeentegrenzen van het CBS vallen onder CC BY 4.0.',
            },
            {
              title: 'Eenheden',
              text: 'Op basis van de openbare lijsten van TomZulu10 en Hulpdienstvoertuigen BeNeLux.',
            },
            { title: 'Kaart', text: '© Mapbox, © OpenStreetMap-bijdragers.' },
          ],
        },
        {
          heading: 'Vormgeving',
          items: [
            {
              title: 'Lettertypen',
              text: 'Inter en JetBrains Mono, onder de SIL Open Font License 1.1.',
            },
            {
              title: 'Pictogrammen',
              text: 'Material Design Icons van Pictogrammers, onder de Apache License 2.0.',
            },
          ],
        },
      ],
    },
  },
} as const;
