import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

export function useBackgroundListener(onChange: (isInBackground: boolean) => void): void {
  const notifyChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      notifyChange(state === 'background'),
    );
    return () => subscription.remove();
  }, []);
}
