const BUSY = {status: 503, code: 'server_error'};

const FAULTS = {
  unreachable: route => route.abort(),
  silent: () => {},
  failing: route => route.fulfill({status: BUSY.status, json: BUSY}),
};

// Breaks the API's `paths` for one phone, and nothing else: the page can still
// reload. Gives a function that mends them.
export async function breakApi({page}, world, fault, paths = /./) {
  const isBroken = ({origin, pathname}) =>
    origin === world.url && paths.test(pathname);
  await page.route(isBroken, FAULTS[fault]);
  return () => page.unroute(isBroken);
}
