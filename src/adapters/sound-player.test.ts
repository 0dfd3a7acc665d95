import { createSoundPlayer } from "@/adapters/sound-player"

/** A device whose silent switch is on. */
const mockDevice = { playsInSilentMode: false, audibleSoundCount: 0 }

jest.mock("expo-audio", () => ({
  setAudioModeAsync: async (mode: object) => Object.assign(mockDevice, mode),
  createAudioPlayer() {
    let isAtEnd = false
    return {
      async seekTo(seconds: number) {
        isAtEnd = seconds > 0
      },
      play() {
        if (mockDevice.playsInSilentMode && !isAtEnd) mockDevice.audibleSoundCount += 1
        isAtEnd = true
      },
    }
  },
}))

beforeEach(() => {
  mockDevice.playsInSilentMode = false
  mockDevice.audibleSoundCount = 0
})

test("the sound plays in silent mode", async () => {
  await createSoundPlayer().playNewKotSound()

  expect(mockDevice.audibleSoundCount).toBe(1)
})

test("the sound plays again after it has finished", async () => {
  const soundPlayer = createSoundPlayer()

  await soundPlayer.playNewKotSound()
  await soundPlayer.playNewKotSound()

  expect(mockDevice.audibleSoundCount).toBe(2)
})
