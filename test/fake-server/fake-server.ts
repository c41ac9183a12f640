import { FakeHttpError, type FakeRequest, type FakeRoute } from './fake-route';
import { FakeWeather } from './fake-weather';

export interface ReceivedRequest extends Omit<FakeRequest, 'pathParams'> {
  method: string;
  path: string;
}

/** The API in memory. Each phone reaches it through a `FakeConnection`. */
export class FakeServer {
  readonly weather = new FakeWeather();
  /** Every request that has reached the server, oldest first. */
  readonly requests: ReceivedRequest[] = [];

  private readonly routes: FakeRoute[] = [...this.weather.routes];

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
