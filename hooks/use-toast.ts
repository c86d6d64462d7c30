import { createContext, use } from "react";

export interface Toast {
  text: string;
  tone: "success" | "danger";
}

interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
}

export const ToastContext = createContext<ToastState | null>(null);

export function useToast(): ToastState {
  const state = use(ToastContext);
  if (!state) throw new Error("useToast must be called inside ToastProvider");
  return state;
}
