import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function AccountScreen(): ReactElement {
  return <Screen />;
}
