import { decodeQr } from "@test/decode-qr"

import { createQrSvgPath } from "@/lib/qr"

const PIXELS_PER_MODULE = 4

test("the SVG path decodes to its content", () => {
  const { size, path } = createQrSvgPath("upi://pay?pa=spice@okbank&am=252.00")

  const content = decodeQr(size * PIXELS_PER_MODULE, size * PIXELS_PER_MODULE, (x, y) =>
    path.includes(`M${Math.floor(x / PIXELS_PER_MODULE)} ${Math.floor(y / PIXELS_PER_MODULE)}h`),
  )

  expect(content).toBe("upi://pay?pa=spice@okbank&am=252.00")
})
