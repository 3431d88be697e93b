import { createExpressApp } from '../src/app';
import { createReportIngestor } from '../src/services/tracking/reportIngestor';

function listRouterRoutes(router) {
  return (router.stack ?? []).flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map(
          method => `${method.toUpperCase()} ${route.path}`
        )
      : listRouterRoutes(handle)
  );
}

/** Returns every route, such as `GET /bikes/:id`, sorted. */
export function listExpressRoutes(dependencies) {
  return listRouterRoutes(
    createExpressApp(dependencies, createReportIngestor(dependencies)).router
  ).sort();
}
