/* global afterEach, beforeAll */

const { notifyManager, timeoutManager } = require("@tanstack/react-query")
require("@testing-library/react-native/dont-cleanup-after-each")
const { act, cleanupAsync, configure } = require("@testing-library/react-native")

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"))
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)

// A test presses one button twice within the interval of a double tap, for example to retry.
jest.mock("@/hooks/use-double-tap-guard", () => ({
  useDoubleTapGuard: (onPress) => () => onPress(),
}))

// Jest performs no layout, so FlashList would measure an empty viewport and render no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}))

// The default of one second is too short on a loaded machine.
configure({ asyncUtilTimeout: 20_000 })

// The query cache's five-minute expiry timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
})

// Query results reach components from a timer, outside any act() of the test.
notifyManager.setNotifyFunction((notify) => act(() => void notify()))

// The automatic cleanup first yields to the event loop, where the timers of lists and navigators
// would update the screen outside act().
afterEach(cleanupAsync)

// As in the root component. Otherwise the first icon loads the font and renders again.
beforeAll(() => require("@expo/vector-icons/Ionicons").default.loadFont())

// FlashList sets state in an animation frame. The worklets mock replaces this global as it loads.
require("react-native-worklets")
const requestFrame = globalThis.requestAnimationFrame
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timestamp) => act(() => void callback(timestamp)))
