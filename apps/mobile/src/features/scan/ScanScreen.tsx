import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function ScanScreen(): ReactElement {
  return <Screen />;
}
