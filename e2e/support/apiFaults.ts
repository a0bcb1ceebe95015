import type {Page, Route} from '@playwright/test';

function matchPath(path: string) {
  return (url: URL) => url.pathname.startsWith(`/api${path}`);
}

/** Answers requests under `path` with an error. Returns a function that ends the fault. */
export async function failRequests(
  page: Page,
  path: string,
  {status = 503, code = 'service_unavailable'} = {},
) {
  const matcher = matchPath(path);
  await page.route(matcher, route =>
    route.fulfill({status, json: {code, message: code, fieldErrors: []}}),
  );
  return () => page.unroute(matcher);
}

/** Leaves requests under `path` pending. Returns a function that resumes them. */
export async function suspendRequests(page: Page, path: string) {
  const suspendedRoutes: Route[] = [];
  let isSuspended = true;
  await page.route(matchPath(path), route =>
    isSuspended ? suspendedRoutes.push(route) : route.fallback(),
  );
  return async () => {
    isSuspended = false;
    await Promise.all(suspendedRoutes.map(route => route.fallback()));
  };
}
