import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export interface ToastState {
  toast: Toast | null;
  showToast(message: string, tone?: Toast['tone']): void;
  dismissToast(): void;
}

export function createToastStore() {
  return createStore<ToastState>()((set) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    dismissToast: () => set({ toast: null }),
  }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
