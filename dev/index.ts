import "@expo/metro-runtime"

import { registerRootComponent } from "expo"
import { Platform } from "react-native"

import type { Adapters } from "@/adapters/types"
import { createRootComponent } from "@/root"

/* eslint-disable @typescript-eslint/no-require-imports -- each module throws when it is evaluated on the other's platform */
const adapters: Adapters =
  Platform.OS === "web"
    ? require("./browser/browser-adapters").createBrowserAdapters()
    : require("@/adapters/native-adapters").createNativeAdapters()

registerRootComponent(createRootComponent(adapters))
