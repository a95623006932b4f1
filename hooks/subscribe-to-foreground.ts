import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the foreground. Returns a function that stops this. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
