import { createQrSvgPath } from "@/lib/qr"

import { renderHtml } from "./html-renderer"

test("escapes every text field", () => {
  const markup = "<img src=x>"

  const html = renderHtml({
    title: markup,
    blocks: [
      { type: "text", prefix: markup, text: markup },
      { type: "row", label: markup, value: markup },
    ],
  })

  expect(html).not.toContain("<img")
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(5)
})

test("keeps the rupee sign and Indian scripts as text", () => {
  const html = renderHtml({ title: "Bill 1", blocks: [{ type: "text", text: "पनीर ₹252.00" }] })

  expect(html).toContain("पनीर ₹252.00")
})

test("embeds a QR code as SVG", () => {
  const html = renderHtml({ title: "Bill 1", blocks: [{ type: "qr", content: "upi://pay" }] })

  expect(html).toContain(`<path d="${createQrSvgPath("upi://pay").path}"/>`)
})
