/** Background classes on which text and icons of the same tone stay readable. */
export const TINT_CLASSES = {
  muted: 'bg-muted/10',
  link: 'bg-link/10',
  success: 'bg-success/10',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
  keyword: 'bg-keyword/10',
};

export type Tint = keyof typeof TINT_CLASSES;
