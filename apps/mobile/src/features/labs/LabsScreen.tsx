import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function LabsScreen(): ReactElement {
  return <Screen />;
}
