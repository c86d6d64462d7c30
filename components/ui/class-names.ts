import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names. Of two conflicting Tailwind classes, the later wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
