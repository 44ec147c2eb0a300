import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'text-display font-bold tracking-tight',
  title: 'text-title font-bold tracking-tight',
  headline: 'text-headline font-semibold',
  body: 'text-body',
  footnote: 'text-footnote',
  label: 'text-xs font-semibold',
  caption: 'text-caption',
  code: 'text-footnote font-mono',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  keyword: 'text-keyword',
  white: 'text-white',
};

export type Tone = keyof typeof TONE_CLASSES;

/** Keeps a one-word title on one line of a phone. */
const MAX_DISPLAY_FONT_SCALE = 1.5;

/** Limits how far the system's text size enlarges the text beneath it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...props
}: Props): ReactNode {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : maxFontScale
      }
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
