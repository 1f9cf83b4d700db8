import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';

/** Returns true until the platform has reported the connection state. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.addConnectivityListener(setIsOnline);
  }, [network]);
  return isOnline;
}
