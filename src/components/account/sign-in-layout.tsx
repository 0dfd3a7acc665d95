import type { PropsWithChildren, ReactNode } from "react"
import { Image, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { SafeAreaView } from "react-native-safe-area-context"

import { FormScrollView } from "@/components/ui/form-scroll-view"
import { Text } from "@/components/ui/text"

type SignInLayoutProps = PropsWithChildren<{
  title: string
  description: string
  footer: ReactNode
}>

export function SignInLayout({ title, description, footer, children }: SignInLayoutProps) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FormScrollView className="w-full max-w-md grow justify-center gap-5 self-center p-6">
          <View className="mb-4 flex-row items-center gap-4">
            <Image
              aria-hidden
              source={require("@/assets/images/logo.png")}
              style={{ width: 64, height: 64 }}
            />
            <View className="flex-1">
              <Text className="font-bold text-3xl text-primary">Parchi</Text>
              <Text className="text-sm text-muted">From table to kitchen to bill</Text>
            </View>
          </View>
          <View className="gap-1">
            <Text role="heading" className="font-bold text-2xl">
              {title}
            </Text>
            <Text className="text-muted">{description}</Text>
          </View>
          {children}
        </FormScrollView>
        <View className="w-full max-w-md gap-2 self-center px-6 pb-4 pt-2">{footer}</View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}
