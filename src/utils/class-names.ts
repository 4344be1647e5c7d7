import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { TEXT_SIZES } from '@/theme/typography';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(TEXT_SIZES) }] } },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
