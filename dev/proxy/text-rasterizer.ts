import express, { Router } from "express"

import { createNodeTextRasterizer } from "../printing/node-text-rasterizer"

const rasterizer = createNodeTextRasterizer()

/** Rasterizes for the browser, because importing CanvasKit there would break the phone bundles. */
export const textRasterizerRouter = Router().post(
  "/",
  express.json(),
  async ({ body }, response) => {
    const image = await rasterizer.rasterizeText(body.text, body.style)
    response.json({ ...image, data: Array.from(image.data) })
  },
)
