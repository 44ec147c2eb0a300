import { t } from '../i18n';
import { defineStore } from './define-store';

type ToastTone = 'success' | 'danger';

interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
  showToast(message: string, tone?: ToastTone): void;
  hideToast(): void;
  /** Copies `text` to the clipboard and reports the outcome in a toast. */
  copyText(text: string): Promise<void>;
}

export const [useToastStore, getToastStore] = defineStore<ToastState>(
  services => (set, get) => ({
    toast: null,
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
    copyText: text =>
      services.clipboard.setText(text).then(
        () => get().showToast(t('common.copied')),
        () => get().showToast(t('common.copyFailed'), 'danger'),
      ),
  }),
);
