import { Text as NativeText, type TextProps } from "react-native"
import { twMerge } from "tailwind-merge"

/** Body text. Classes in `className` replace the default size, weight and color. */
export function Text({ className, ...props }: TextProps) {
  return (
    <NativeText
      className={twMerge("font-normal text-base text-foreground", className)}
      {...props}
    />
  )
}
