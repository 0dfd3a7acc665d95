import { router } from "expo-router"
import isEmpty from "lodash/isEmpty"
import { useShallow } from "zustand/react/shallow"

import type { IconName } from "@/components/ui/icon"
import { SettingsGroup } from "@/components/ui/settings-group"
import { SettingsRow } from "@/components/ui/settings-row"
import { useOutletStore } from "@/hooks/use-stores"
import type { OutletState } from "@/store/outlet-store"
import { selectMembers } from "@/store/selectors"

type SetupStep = {
  title: string
  description: string
  icon: IconName
  path: string
  isDone(state: OutletState): boolean
}

const SETUP_STEPS: SetupStep[] = [
  {
    title: "Add your menu",
    description: "Type it in or import a file",
    icon: "restaurant-outline",
    path: "/settings/menu",
    isDone: (state) => !isEmpty(state.menuItems),
  },
  {
    title: "Add tables",
    description: "Not needed for takeaway only",
    icon: "grid-outline",
    path: "/settings/tables",
    isDone: (state) => !isEmpty(state.tables),
  },
  {
    title: "Connect a printer",
    description: "For paper KOTs and bills",
    icon: "print-outline",
    path: "/settings/printers",
    isDone: (state) => !isEmpty(state.printers),
  },
  {
    title: "Invite your staff",
    description: "They join with a code",
    icon: "people-outline",
    path: "/settings/staff",
    isDone: (state) => selectMembers(state).filter(({ status }) => status === "active").length > 1,
  },
]

export function SetupChecklist() {
  const doneSteps = useOutletStore(
    useShallow((state) => SETUP_STEPS.filter((step) => step.isDone(state))),
  )
  if (doneSteps.length === SETUP_STEPS.length) return null

  return (
    <SettingsGroup title={`Get set up · ${doneSteps.length} of ${SETUP_STEPS.length} done`}>
      {SETUP_STEPS.map((step) => {
        const isDone = doneSteps.includes(step)
        return (
          <SettingsRow
            key={step.path}
            icon={isDone ? "checkmark" : step.icon}
            tone={isDone ? "success" : "brand"}
            title={step.title}
            description={isDone ? "Done" : step.description}
            onPress={() => router.navigate(step.path)}
          />
        )
      })}
    </SettingsGroup>
  )
}
