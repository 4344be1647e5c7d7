import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/utils/class-names';

/** WCAG asks for 200%. The largest iOS sizes exceed 300%, where a word no longer fits a line. */
export const MAX_FONT_SCALE = 2;

const textStyles = cva('text-foreground', {
  variants: {
    variant: {
      title: 'font-extrabold text-title',
      heading: 'font-extrabold text-heading',
      subheading: 'font-extrabold text-subheading',
      row: 'font-bold text-row',
      body: 'font-normal text-body',
      label: 'font-bold text-label',
      caption: 'font-normal text-caption text-muted',
      section: 'font-extrabold text-section uppercase tracking-[0.8px] text-muted',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface TextProps extends NativeTextProps, VariantProps<typeof textStyles> {
  /** Makes the text a heading, to which screen readers can jump. */
  headingLevel?: 1 | 2;
}

export function Text({ variant, headingLevel, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(textStyles({ variant }), className)}
      {...props}
    />
  );
}
