import type { Ad } from '@torenwacht/common/ads';
import type { Health } from '@torenwacht/common/health';
import type { Incident } from '@torenwacht/common/incident';
import { splitSearchTerms } from '@torenwacht/common/search';
import type { UnitCode } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { AxiosError, type AxiosAdapter } from 'axios';
import { filterByTerms } from '../../src/utils/filterIncidents';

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
  isReachable = true;
  delayMs = 0;
  /** Responses by route that replace the normal ones. */
  readonly responseOverrides = new Map<string, FakeResponse>();
  private readonly requests: RecordedRequest[] = [];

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
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
    }
    const response = { status, data, config, statusText: '', headers: {} };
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

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private handleRequest({ route, params }: RecordedRequest): FakeResponse {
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
