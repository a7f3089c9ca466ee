import type { Ad } from '@torenwacht/common/ads';
import type { Health } from '@torenwacht/common/health';
import type { Incident } from '@torenwacht/common/incident';
import { splitSearchTerms } from '@torenwacht/common/search';
import {
  subscriptionSchema,
  type Subscription,
} from '@torenwacht/common/subscription';
import type { UnitCode } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { AxiosError, type AxiosAdapter } from 'axios';
import * as v from 'valibot';
import { filterByTerms } from '../../src/utils/filterIncidents';
import { buildIncident } from '../fixtures/buildIncident';

interface IncidentQuery {
  since?: string | null;
  q?: string;
  eventId?: string;
  limit?: number;
}

interface RecordedRequest {
  /** Such as "PUT /subscription". */
  route: string;
  params: IncidentQuery;
  body: unknown;
}

interface FakeResponse {
  status: number;
  data?: unknown;
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** An in-memory API behind an axios adapter. It can be told to fail or delay. */
export class FakeServer {
  incidents: Incident[] = [];
  units: UnitCode[] = BUNDLED_UNITS;
  ads: Ad[] = [];
  health: Health = {
    database: 'up',
    lastMessageAt: new Date().toISOString(),
    reception: 'up',
    pushPlatforms: ['ios', 'android'],
    failingPushPlatforms: [],
  };
  subscription: Subscription | null = null;
  isReachable = true;
  /** A response that is delayed beyond the client's timeout never arrives. */
  delayMs = 0;
  /** The server's time minus the device's time. */
  clockOffsetMs = 0;
  /** Responses by route that replace the normal ones. */
  readonly responseOverrides = new Map<string, FakeResponse>();
  private readonly requests: RecordedRequest[] = [];
  private lastReceivedAtMs = 0;

  readonly adapter: AxiosAdapter = async config => {
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, data } =
      this.responseOverrides.get(request.route) ?? this.handleRequest(request);
    if (config.timeout && this.delayMs > config.timeout) {
      await waitForDelay(config.timeout);
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    if (this.delayMs > 0) {
      await waitForDelay(this.delayMs);
    }
    const response = {
      status,
      data: JSON.stringify(data),
      config,
      statusText: '',
      headers: {},
    };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };

  /** Adds an incident, or replaces the one with its id, with a new `receivedAt`. */
  storeIncident(overrides: Partial<Incident> = {}): Incident {
    const nowMs = Date.now() + this.clockOffsetMs;
    this.lastReceivedAtMs = Math.max(nowMs, this.lastReceivedAtMs + 1);
    const incident = buildIncident({
      id: `incident-${this.lastReceivedAtMs}`,
      dispatchedAt: new Date(nowMs).toISOString(),
      ...overrides,
      receivedAt: new Date(this.lastReceivedAtMs).toISOString(),
    });
    this.incidents = this.incidents
      .filter(({ id }) => id !== incident.id)
      .concat(incident);
    return incident;
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private handleRequest({
    route,
    params,
    body,
  }: RecordedRequest): FakeResponse {
    if (route === 'PUT /subscription') {
      this.storeSubscription(v.parse(subscriptionSchema, body));
    } else if (route === 'DELETE /subscription') {
      this.subscription = null;
    }
    if (!route.startsWith('GET ')) {
      return { status: 204 };
    }
    const dataByRoute: Record<string, unknown> = {
      'GET /incidents': this.queryIncidents(params),
      'GET /units': this.units,
      'GET /ads': this.ads,
      'GET /health': this.health,
    };
    const data =
      dataByRoute[route] ??
      this.incidents.find(({ id }) => route === `GET /incidents/${id}`);
    return { status: data ? 200 : 404, data };
  }

  private storeSubscription(subscription: Subscription): void {
    if (subscription.updatedAt > (this.subscription?.updatedAt ?? '')) {
      this.subscription = subscription;
    }
  }

  private queryIncidents({
    since,
    q,
    eventId,
    limit,
  }: IncidentQuery): Incident[] {
    return filterByTerms(this.incidents, splitSearchTerms(q ?? ''))
      .filter(incident => !since || incident.receivedAt > since)
      .filter(incident => !eventId || incident.eventId === eventId)
      .sort((first, second) =>
        second.receivedAt.localeCompare(first.receivedAt),
      )
      .slice(0, limit);
  }
}
