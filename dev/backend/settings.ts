import { randomUUID } from "node:crypto"
import path from "node:path"

import { LOOPBACK_HOST } from "../http-server"
import { DEV_DIRECTORY, SERVER_DIRECTORY } from "../paths"

export type Datastores = {
  databaseUrl: string
  redisUrl: string
  redisKeyPrefix: string
  /** Temporary data is dropped when the backend stops. */
  isTemporary: boolean
}

export function getDevelopmentDatastores(): Datastores {
  return {
    databaseUrl: process.env.DATABASE_URL ?? "postgresql:///parchi_dev",
    redisUrl: process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0",
    redisKeyPrefix: "parchi_dev:",
    isTemporary: false,
  }
}

/** Names a new database and key prefix on the servers that the pytest suite also uses. */
export function createTemporaryDatastores(): Datastores {
  const name = `parchi_test_${randomUUID().replaceAll("-", "")}`
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? "postgresql:///postgres")
  databaseUrl.pathname = `/${name}`
  return {
    databaseUrl: databaseUrl.href,
    redisUrl: process.env.TEST_REDIS_URL ?? "redis://127.0.0.1:6379/15",
    redisKeyPrefix: `${name}:`,
    isTemporary: true,
  }
}

export function createServerEnvironment(
  datastores: Datastores,
  mailPort: number,
): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: datastores.databaseUrl,
    REDIS_URL: datastores.redisUrl,
    REDIS_KEY_PREFIX: datastores.redisKeyPrefix,
    JWT_SECRET_KEY: "development-secret-that-protects-only-demo-data",
    MAIL_SERVER: LOOPBACK_HOST,
    MAIL_PORT: String(mailPort),
    MAIL_USE_TLS: "false",
    MAIL_DEFAULT_SENDER: "parchi@example.com",
    MAIL_USERNAME: undefined,
    MAIL_PASSWORD: undefined,
    // Every simulated device signs in from the same address.
    SIGN_IN_LIMIT_PER_IP: "100000",
    PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: "1",
  }
}
