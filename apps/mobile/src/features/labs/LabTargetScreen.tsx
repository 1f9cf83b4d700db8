import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function LabTargetScreen(): ReactElement {
  return <Screen />;
}
