import { formatRssFeed } from '../../../test/ingest/formatRssFeed';
import { parseFeed } from './parseFeed';

const NOW = new Date('2026-07-01T15:00:00Z');
const TIME = new Date('2026-07-01T12:00:05Z');
const ITEM = {
  title: 'P 1 BNN-01 BR woning Hoofdstraat Winsum Gr 011531',
  pubDate: 'Wed, 01 Jul 2026 14:00:05 +0200',
};
const ATOM_FEED = `<feed xmlns="http://www.w3.org/2005/Atom"><entry>
  <title type="text">${ITEM.title}</title>
  <updated>2026-07-01T12:00:05Z</updated>
  <summary>0401531 Winsum</summary>
</entry></feed>`;

async function parseItems(...items) {
  return (await parseFeed(formatRssFeed(items), NOW)).messages;
}

it.each([
  ['an RSS item', formatRssFeed([{ ...ITEM, description: '0401531 Winsum' }])],
  ['an Atom entry', ATOM_FEED],
])('reads %s', async (_case, xml) => {
  expect((await parseFeed(xml, NOW)).messages).toEqual([
    {
      text: ITEM.title,
      capcodes: ['0401531'],
      sourceTime: TIME,
      dispatchedAt: TIME,
      frame: null,
      source: 'feed',
    },
  ]);
});

it.each([
  ['', []],
  ['000401531,0401998', ['0401531', '0401998']],
  ['<![CDATA[<b>0401531</b> Winsum<br>0401998]]>', ['0401531', '0401998']],
  ['Bel 050-3112233; positie 53.3301234, 6.5201234', []],
])(
  'reads the capcodes in the description %j',
  async (description, capcodes) => {
    expect(await parseItems({ ...ITEM, description })).toMatchObject([
      { capcodes },
    ]);
  },
);

it('takes no capcode from a title that the description repeats', async () => {
  const title = 'A1 Winsum rit 1234567';
  const item = { ...ITEM, title, description: `${title} 0420001` };
  expect(await parseItems(item)).toMatchObject([{ capcodes: ['0420001'] }]);
});

it('unites one item per capcode into one message', async () => {
  const capcodes = ['0401531', '0401998'];
  const items = capcodes.map(description => ({ ...ITEM, description }));
  expect(await parseItems(...items)).toMatchObject([{ capcodes }]);
});

it.each([
  'Wed, 01 Jul 2026 12:00:05 GMT',
  'Wed, 01 Jul 2026 14:00:05 CEST',
  'Wed, 01 Jul 2026 14:00:05',
  '2026-07-01T14:00:05+02:00',
  '2026-07-01 14:00:05',
])('reads the date %j', async pubDate => {
  expect(await parseItems({ ...ITEM, pubDate })).toMatchObject([
    { dispatchedAt: TIME },
  ]);
});

it('limits dispatchedAt to now', async () => {
  const item = { ...ITEM, pubDate: '2026-07-01T17:00:00Z' };
  expect(await parseItems(item)).toMatchObject([{ dispatchedAt: NOW }]);
});

it.each([
  ['no title', { pubDate: ITEM.pubDate }],
  ['a title without text', { ...ITEM, title: '<b/>' }],
  ['a title over 2,000 characters', { ...ITEM, title: 'x'.repeat(2001) }],
  ['no date', { title: ITEM.title }],
  ['an unreadable date', { ...ITEM, pubDate: 'gisteren 14:00' }],
])('skips only an item with %s', async (_case, item) => {
  expect(await parseFeed(formatRssFeed([item, ITEM]), NOW)).toMatchObject({
    messages: [{ text: ITEM.title }],
    skippedItemCount: 1,
  });
});

it('rejects a page that is not a feed', async () => {
  await expect(parseFeed('<html>Onderhoud</html>', NOW)).rejects.toThrow(
    /not recognized/,
  );
});
