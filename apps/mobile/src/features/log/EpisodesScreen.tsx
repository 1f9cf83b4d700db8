import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';

// PLACEHOLDER
export function EpisodesScreen(): ReactElement {
  return <Screen />;
}
