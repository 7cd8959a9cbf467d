import { AppState } from 'react-native';

/** Whether the app is in front. It is not while a store's payment sheet covers it. */
export interface Foreground {
  isActive(): boolean;
  onChange(listener: (isActive: boolean) => void): () => void;
}

export const foreground: Foreground = {
  isActive: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
