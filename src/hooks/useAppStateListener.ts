import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateListener(listener: (status: AppStateStatus) => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  }, [listener]);
}
