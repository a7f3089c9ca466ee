import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import { advanceTime, launchApp, runAction } from './appLifecycle';

type TextMatch = string | RegExp;

async function pressElement(element: ReactTestInstance) {
  await runAction(() => fireEvent.press(element));
}

export async function pressText(text: TextMatch) {
  await pressElement(screen.getByText(text));
}

/** Presses an icon button or a switch. */
export async function pressLabel(label: TextMatch) {
  await pressElement(screen.getByLabelText(label));
}

export async function openTab(name: string) {
  await pressElement(screen.getByRole('button', { name }));
}

/** Presses a service chip or a row of the add sheet. */
export async function toggleCheckbox(name: string) {
  await pressElement(screen.getByRole('checkbox', { name }));
}

export async function typeText(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await runAction(() => fireEvent.changeText(field, text));
}

export async function typeSearchText(text: string) {
  await typeText('Plaats, straat of trefwoord', text);
}

/** Types `query` and waits for the debounce. */
export async function runSearch(query: string) {
  await typeSearchText(query);
  await advanceTime(300);
}

export async function pullToRefresh() {
  const control = screen.UNSAFE_getByType('RCTRefreshControl');
  await runAction(() => fireEvent(control, 'refresh'));
}

export async function scrollLiveList(offset: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 400, height: 5000 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  const list = screen.getByTestId('live-list');
  await runAction(() => fireEvent.scroll(list, { nativeEvent }));
}

/** Swipes the onboarding's carousel; a negative distance is leftwards. */
export async function swipePage(translationX: number) {
  const [detector] = screen.UNSAFE_getAllByType(GestureDetector);
  const { gesture } = detector.props;
  // The carousel takes its scroll limit from its layout.
  const [carousel] = detector.findAll(({ props }) => props.onLayout);
  const layout = Dimensions.get('window');
  await runAction(() =>
    fireEvent(carousel, 'layout', { nativeEvent: { layout } }),
  );
  const movement = { translationX, velocityX: translationX };
  await runAction(() =>
    fireGestureHandler(gesture, [{ translationX: 0 }, movement, movement]),
  );
  await advanceTime(1000);
}

export async function goBack() {
  await pressLabel('Terug');
}

/** Opens a card's Detail and returns to the list. */
export async function visitDetail(headline: string) {
  await pressText(headline);
  await goBack();
}

/** Presses an onboarding button and waits for the page transition. */
export async function advanceOnboarding(buttonLabel: string) {
  await pressText(buttonLabel);
  await advanceTime(1000);
}

export async function launchOnTab(name: string) {
  await launchApp();
  await openTab(name);
}
