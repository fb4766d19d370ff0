import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** A link to an unknown route opens Home. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}
