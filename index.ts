import { registerRootComponent } from "expo"

import { createNativeAdapters } from "@/adapters/native-adapters"
import { createRootComponent } from "@/root"

registerRootComponent(createRootComponent(createNativeAdapters()))
