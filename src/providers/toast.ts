import Toast from "react-native-toast-message"

const VISIBILITY_TIME_MS = { success: 2500, info: 4000, error: 6000 }

type ToastOptions = {
  type: keyof typeof VISIBILITY_TIME_MS
  title: string
  message?: string
  onPress?(): void
}

export function showToast({ type, title, message, onPress }: ToastOptions): void {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_TIME_MS[type],
    onPress: () => {
      Toast.hide()
      onPress?.()
    },
  })
}
