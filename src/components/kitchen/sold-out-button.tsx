import { useState } from "react"

import { SoldOutSheet } from "@/components/kitchen/sold-out-sheet"
import { Button } from "@/components/ui/button"

export function SoldOutButton() {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        variant="text"
        label="Sold out"
        accessibilityLabel="Sold-out items"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SoldOutSheet onClose={() => setIsOpen(false)} />}
    </>
  )
}
