import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio"

import type { SoundPlayer } from "@/adapters/types"

export function createSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | undefined

  return {
    async playNewKotSound() {
      player ??= createAudioPlayer(require("@/assets/sounds/new-kot.wav"))
      // A cook must hear a new KOT even when the device is on silent or is playing music.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" })
      // A player that has finished stays at the end of its sound.
      await player.seekTo(0)
      player.play()
    },
  }
}
