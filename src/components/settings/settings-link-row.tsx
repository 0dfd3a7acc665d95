import { router } from "expo-router"

import type { SettingsLink } from "@/components/settings/settings-links"
import { SettingsRow } from "@/components/ui/settings-row"
import { useOutletStore } from "@/hooks/use-stores"
import type { Tone } from "@/lib/theme"

type SettingsLinkRowProps = { link: SettingsLink; tone: Tone }

export function SettingsLinkRow({ link, tone }: SettingsLinkRowProps) {
  const description = useOutletStore(link.selectDescription)
  const path = `/${link.routeName.replace(/\/index$/, "")}`
  return (
    <SettingsRow
      icon={link.icon}
      tone={tone}
      title={link.title}
      description={description}
      onPress={() => router.navigate(path)}
    />
  )
}
