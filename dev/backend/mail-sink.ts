import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"

import pWaitFor from "p-wait-for"
import PostalMime from "postal-mime"
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from "smtp-server"

import { LOOPBACK_HOST } from "../http-server"

const DELIVERY_TIMEOUT_MS = 60_000

export type MailMessage = {
  recipient: string
  subject: string
  text: string
  receivedAt: Date
  /** The sign-in code, when the message has one. */
  code: string | undefined
}

type MailListener = (message: MailMessage) => void

async function parseMessages(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<MailMessage[]> {
  const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream))
  return session.envelope.rcptTo.map(({ address }) => ({
    recipient: address,
    subject,
    text,
    receivedAt: new Date(),
    code: text.match(/\bcode\D*(\d{6})\b/)?.[1],
  }))
}

/** An SMTP server that keeps each message in memory instead of delivering it. */
export async function startMailSink() {
  const listeners: MailListener[] = []
  const unreadMessages = new Set<MailMessage>()

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData(stream, session, callback) {
      parseMessages(stream, session).then((messages) => {
        for (const message of messages) {
          unreadMessages.add(message)
          for (const listener of listeners) listener(message)
        }
        callback()
      }, callback)
    },
  })
  smtpServer.on("error", (error) => console.warn(`SMTP sink: ${error.message}`))
  const server = smtpServer.listen(0, LOOPBACK_HOST)
  await once(server, "listening")

  function waitForUnread(description: string, isMatch: (message: MailMessage) => boolean) {
    return pWaitFor<MailMessage>(
      () => {
        const message = [...unreadMessages].find(isMatch)
        if (!message) return false
        unreadMessages.delete(message)
        return pWaitFor.resolveWith(message)
      },
      { timeout: { milliseconds: DELIVERY_TIMEOUT_MS, message: `received no ${description}` } },
    )
  }

  return {
    port: (server.address() as AddressInfo).port,

    addListener(listener: MailListener) {
      listeners.push(listener)
    },

    /** Resolves to the recipient's oldest unread message, and marks it read. */
    waitForMessage(recipient: string): Promise<MailMessage> {
      return waitForUnread(
        `message for recipient=${recipient}`,
        (message) => message.recipient === recipient,
      )
    },

    /** Resolves to the recipient's oldest unread sign-in code, and marks it read. */
    async waitForCode(recipient: string): Promise<string> {
      const { code } = await waitForUnread(
        `sign-in code for recipient=${recipient}`,
        (message) => message.recipient === recipient && message.code !== undefined,
      )
      return code as string
    },

    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  }
}
