import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// Fast Refresh re-evaluates the module that calls require.context, so this one must have no side effects.
const routeContext = require.context('./app');

export function AppRoutes(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}
