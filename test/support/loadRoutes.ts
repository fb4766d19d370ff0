import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

/** Returns the app's real routes in the shape of Metro's `require.context`, which Jest lacks. */
export function loadRoutes() {
  const keys = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file.split(path.sep).join('/')}`);
  return Object.assign((key: string) => jest.requireActual(path.join(ROUTES_DIRECTORY, key)), {
    keys: () => keys,
    resolve: (key: string) => key,
    id: 'routes',
  });
}
