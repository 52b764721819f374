import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastState {
  /** Oldest first. The first message is the visible one. */
  messages: string[];
  /** Ignores a message that is already visible or queued. */
  showToast: (message: string) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    messages: [],
    showToast: (message) => set(({ messages }) => ({ messages: [...new Set([...messages, message])] })),
    dismissToast: () => set(({ messages }) => ({ messages: messages.slice(1) })),
  }));
}
