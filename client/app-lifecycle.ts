export type Unsubscribe = () => void;

export interface AppLifecycle {
  isInForeground: () => boolean;
  onForegroundChange: (listener: (isInForeground: boolean) => void) => Unsubscribe;
}
