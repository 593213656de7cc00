import {FEATURES} from '@choba/server/features';
import type {Services} from '@choba/server/services';
import {Router} from 'express';

type Route = {name: string; method: string; path: string};

/** Every route that any feature adds, public or not, in the order in which they are tried. */
export function routesOf(services: Services): Route[] {
  const router = Router();
  for (const feature of FEATURES) {
    feature.publicRoutes?.(router, services);
    feature.routes?.(router, services);
  }
  const routes = router.stack
    .flatMap(layer => layer.route ?? [])
    .flatMap(({path, stack}) => stack.map(({method}) => ({path, method: method.toUpperCase()})))
    .map(route => ({...route, name: `${route.method} ${route.path}`}));
  return [...new Map(routes.map(route => [route.name, route])).values()];
}

/** The route's address with `value` for each parameter. */
export function filledIn({path}: Route, value: string): string {
  return path.replace(/:\w+/g, value);
}

export function leadsTo(route: Route, url: string): boolean {
  return new RegExp(`^${filledIn(route, '[^/?]+')}(\\?|$)`).test(url);
}
