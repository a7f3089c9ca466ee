import { create } from 'zustand';

export interface Toast {
  type: 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function displayToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function displayError(message: string): void {
  displayToast({ type: 'error', message });
}
