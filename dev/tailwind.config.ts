import type { Config } from "tailwindcss"

import appConfig from "../tailwind.config"

export default { ...appConfig, content: ["../src/**/*.{ts,tsx}"] } satisfies Config
