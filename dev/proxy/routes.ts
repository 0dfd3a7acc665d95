/** The URLs that the proxy serves and the browser stand-ins call. */

export const PRINTER_RELAY_PATH = "/printer-relay"
export const TEXT_RASTERIZER_PATH = "/text-rasterizer"
export const SOCKET_TOKEN_PARAMETER = "token"
