import { createAccountRoutes } from './fake-account';
import { FakeAuth } from './fake-auth';
import { FakeEvents } from './fake-events';
import { FakeJournal } from './fake-journal';
import { FakeHttpError, type FakeRequest, type FakeRoute } from './fake-route';
import { FakeSync } from './fake-sync';
import { createTraceRoutes } from './fake-traces';
import { FakeWear } from './fake-wear';
import { FakeWeather } from './fake-weather';

interface ReceivedRequest extends Omit<FakeRequest, 'pathParams'> {
  method: string;
  path: string;
}

/** The API in memory. Each phone reaches it through a `FakeConnection`. */
export class FakeServer {
  /** Replace it to give the server a clock that differs from the phones'. */
  getNowMs = (): number => Date.now();

  readonly events: FakeEvents = new FakeEvents(this);
  readonly auth: FakeAuth = new FakeAuth(this);
  readonly sync: FakeSync = new FakeSync(this);
  readonly wear: FakeWear = new FakeWear(this);
  readonly weather = new FakeWeather();
  readonly journalsByUserId = new Map<string, FakeJournal>();
  /** Every request that has reached the server, oldest first. */
  readonly requests: ReceivedRequest[] = [];

  private readonly routes: FakeRoute[] = [
    ...createAccountRoutes(this),
    ...createTraceRoutes(this),
    ...this.auth.routes,
    ...this.sync.routes,
    ...this.wear.routes,
    ...this.weather.routes,
  ];

  getJournal(userId: string): FakeJournal {
    const journal =
      this.journalsByUserId.get(userId) ?? new FakeJournal(() => this.events.notifySockets());
    this.journalsByUserId.set(userId, journal);
    return journal;
  }

  handleRequest(request: ReceivedRequest): unknown {
    this.requests.push(request);
    for (const { method, path, handle } of this.routes) {
      const pattern = new RegExp(`^${path.replaceAll(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      const match = method === request.method && pattern.exec(request.path);
      if (match) return handle({ ...request, pathParams: match.groups });
    }
    throw new FakeHttpError(404, 'not_found');
  }
}
