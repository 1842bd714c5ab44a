import { createContext, use } from 'react';

export type ToastTone = 'success' | 'danger' | 'info';
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}
