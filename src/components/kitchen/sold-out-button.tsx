import { useState } from "react"

import { SoldOutSheet } from "@/components/kitchen/sold-out-sheet"
import { IconButton } from "@/components/ui/icon-button"

export function SoldOutButton() {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <IconButton icon="ban-outline" label="Sold-out items" onPress={() => setIsOpen(true)} />
      {isOpen && <SoldOutSheet onClose={() => setIsOpen(false)} />}
    </>
  )
}
