import { createExpressApp } from '../src/app';
import { createTrackerReportRouter } from '../src/routes/trackerReports';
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
  const routers = [
    createTrackerReportRouter(
      createReportIngestor(dependencies),
      dependencies.logger
    ),
    createExpressApp(dependencies).router,
  ];
  return routers.flatMap(listRouterRoutes).sort();
}
