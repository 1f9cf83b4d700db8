import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function ReportScreen(): ReactElement {
  return <Screen />;
}
