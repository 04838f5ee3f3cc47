/** `npm run dev`: checks the prerequisites, prepares the database, then runs every process. */
import concurrently from "concurrently"
import { spawnSync } from "node:child_process"
import { lookup } from "node:dns/promises"
import { existsSync } from "node:fs"
import path from "node:path"

const rootDirectory = path.resolve(__dirname, "..")
const serverDirectory = path.join(rootDirectory, "server")
const pythonPath = path.join(".venv", "bin", "python")

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

function checkPrerequisites(): void {
  if (!existsSync(path.join(serverDirectory, pythonPath))) {
    exitWithMessage("The server's packages are missing. Run: poetry -C server install")
  }
  if (spawnSync("flite", ["-lv"]).error) {
    console.warn("flite is not on PATH. Clients reply with captions only until it is installed.")
  }
}

function prepareDatabase(): void {
  const { status } = spawnSync(pythonPath, ["-m", "dev.prepare_database"], {
    cwd: serverDirectory,
    stdio: "inherit",
  })
  if (status !== 0) process.exit(1)
}

/** Without internet access, the Expo CLI exits unless EXPO_OFFLINE is set. */
function getExpoEnvironment(): Promise<Record<string, string>> {
  return lookup("api.expo.dev").then(
    () => ({}),
    () => ({ EXPO_OFFLINE: "1" }),
  )
}

async function main(): Promise<void> {
  checkPrerequisites()
  prepareDatabase()

  const serverModules = {
    api: "dev.api",
    worker: "celery --quiet -A dev.worker worker --pool threads",
    beat: "celery --quiet -A dev.worker beat",
  }
  const serverCommands = Object.entries(serverModules).map(([name, moduleArguments]) => ({
    name,
    command: `${pythonPath} -m ${moduleArguments}`,
    cwd: serverDirectory,
  }))
  // `raw` gives Expo the terminal, for its QR code and keyboard shortcuts.
  const expoCommand = {
    name: "expo",
    command: "expo start dev",
    cwd: rootDirectory,
    env: await getExpoEnvironment(),
    raw: true,
  }
  await concurrently([...serverCommands, expoCommand], {
    killOthersOn: ["success", "failure"],
    prefixColors: "auto",
  }).result.catch(() => process.exit(1))
}

void main()
