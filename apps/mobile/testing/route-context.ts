import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');
const routePaths = readdirSync(ROUTE_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx'))
  .map((filePath) => `./${filePath.replaceAll(path.sep, '/')}`);

/**
 * What Metro's `require.context` returns for the routes. The one in `expo-router/testing-library`
 * loads all of Reanimated and disconnects the router from incoming links.
 */
export const routeContext = Object.assign(
  (routePath) => require(path.join(ROUTE_DIRECTORY, routePath)),
  { keys: () => routePaths },
);
