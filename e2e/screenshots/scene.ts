import type { AppDriver, PermissionAnswer } from '../support/appDriver';
import type { Backend, Message } from '../support/backend';

/** 21:52 in Groningen. */
export const CAPTURE_TIME = new Date('2026-11-13T20:52:00Z');

/** One screen or state. Each starts from a new install and a new database. */
export interface Scene {
  /** The server's messages; by default the sample history. */
  messages?: Message[];
  /** The answer on the permission page; null stays in the onboarding. */
  onboarding?: PermissionAnswer | null;
  prepareLaunch?(app: AppDriver): Promise<unknown>;
  reachState(app: AppDriver, backend: Backend): Promise<unknown>;
}

export type Scenes = Record<string, Scene>;

/** Scrolls the heading `name` to the top of its screen, as far as possible. */
export async function scrollToHeading(
  app: AppDriver,
  name: string,
): Promise<void> {
  await app.getHeading(name).evaluate(heading => {
    heading.style.scrollMarginTop = '20px';
    heading.scrollIntoView();
  });
}

export function stallRequests(
  app: AppDriver,
  urlPattern: RegExp,
): Promise<unknown> {
  return app.page.route(urlPattern, () => {});
}

export function failRequests(
  app: AppDriver,
  urlPattern: RegExp,
): Promise<unknown> {
  return app.page.route(urlPattern, route => route.abort());
}

/** Stops timers and animations, with the clock at CAPTURE_TIME. */
export async function pauseClock({ page }: AppDriver): Promise<void> {
  await page.clock.setFixedTime(CAPTURE_TIME);
  await page.clock.pauseAt(CAPTURE_TIME);
}
