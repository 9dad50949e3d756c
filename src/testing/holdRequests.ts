import {http} from 'msw';

import {getRouteUrl} from '../../dev/inMemoryApi/responses';
import {apiServer} from '../../dev/inMemoryApi/server';

/** Leaves the requests for `path` unanswered until `releaseRequests` is called. */
export function holdRequests(path: string) {
  const heldRequests: Request[] = [];
  let releaseRequests = () => {};
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  apiServer.use(
    http.all(getRouteUrl(path), async ({request}) => {
      heldRequests.push(request);
      await released;
    }),
  );
  return {heldRequests, releaseRequests};
}
