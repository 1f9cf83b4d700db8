import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function MedicationsScreen(): ReactElement {
  return <Screen />;
}
