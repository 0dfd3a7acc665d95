import { Linking } from "react-native"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"

export function LocalNetworkNotice() {
  return (
    <Card title="Allow local network access" className="border-accent">
      <Text className="text-sm text-muted">
        Without it, this phone cannot find printers or print. You can still add a printer by its
        address for your other devices.
      </Text>
      <Button
        className="mt-3"
        variant="secondary"
        icon="settings-outline"
        label="Open Settings"
        onPress={() => Linking.openSettings()}
      />
    </Card>
  )
}
