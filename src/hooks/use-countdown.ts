import { useEffect, useState } from "react"

const MS_PER_SECOND = 1000

/** Counts whole seconds down to zero. It reads the clock, because timers pause in the background. */
export function useCountdown(initialSeconds = 0) {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * MS_PER_SECOND)
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds)
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / MS_PER_SECOND)))
    }, MS_PER_SECOND)
    return () => clearInterval(timer)
  }, [deadline, isRunning])

  function start(seconds: number) {
    setDeadline(Date.now() + seconds * MS_PER_SECOND)
    setRemainingSeconds(seconds)
  }

  return { remainingSeconds, isRunning, start }
}
