import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** A list recycles its cells, so only their position gives the visible order. */
function getCellTop(element: ReactTestInstance): number {
  return (
    StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent)
  );
}

function listCells(testId: string) {
  return screen
    .queryAllByTestId(testId)
    .sort((first, second) => getCellTop(first) - getCellTop(second));
}

function getHeadline(card: ReactTestInstance) {
  return getText(within(card).UNSAFE_getByProps({ variant: 'cardTitle' }));
}

/** Lists the headlines of the incident cards, from the top. */
export function listHeadlines() {
  return listCells('incident-card').map(getHeadline);
}

export function listCardTops() {
  return listCells('incident-card').map(getCellTop);
}

/** Lists, for each ad of one kind, the number of incident cards above it. */
export function listAdPositions(testId: 'banner-ad' | 'native-ad') {
  const cardTops = listCardTops();
  return listCells(testId).map(
    ad => cardTops.filter(top => top < getCellTop(ad)).length,
  );
}

/** Lists every toast so far; each is announced to the screen reader. */
export function listToasts() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.flat();
}

/** Returns the value of a row that reads "label: value", such as the pulse. */
export function getStatus(label: string) {
  const row = screen.getByLabelText(new RegExp(`^${label}: `));
  return row.props['aria-label'].slice(`${label}: `.length);
}

export function expectText(text: string | RegExp) {
  expect(screen.getAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryAllByText(text).map(getText)).toEqual([]);
}

export function expectActiveTab(name: string) {
  expect(screen.getByRole('button', { name })).toBeSelected();
}

export function isFullScreenAdVisible() {
  return screen.queryByTestId('full-screen-ad') !== null;
}
