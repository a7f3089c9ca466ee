/** Each key of an item becomes an element; its value is inserted as XML. */
export function formatRssFeed(items: Record<string, string>[]): string {
  const itemElements = items.map(item => {
    const children = Object.entries(item).map(
      ([name, value]) => `<${name}>${value}</${name}>`,
    );
    return `<item>${children.join('')}</item>`;
  });
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>P2000</title>${itemElements.join('')}</channel></rss>`;
}
