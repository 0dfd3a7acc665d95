import { useMemo } from "react"
import Svg, { Path, Rect } from "react-native-svg"

import { createQrSvgPath } from "@/lib/qr"

type QrCodeProps = { content: string; width: number }

/** Black on white in both themes, because not every scanner reads an inverted code. */
export function QrCode({ content, width }: QrCodeProps) {
  const { size, path } = useMemo(() => createQrSvgPath(content), [content])

  return (
    <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  )
}
