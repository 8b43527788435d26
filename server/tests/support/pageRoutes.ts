import { createPageRouter } from '../../src/pageRoutes';
import { dependencies } from './server';

function listRoutes({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route ? [{ method: route.stack[0].method, path: route.path }] : listRoutes(handle),
  );
}

/** The method and path of every web page, such as `/pay/:token`. */
export const PAGE_ROUTES = listRoutes(createPageRouter(dependencies));

export function fillPathParameters(path, value) {
  return path.replace(/:\w+/g, value);
}
