/** Fails when an exported bundle contains a development file. Argument: the export directory. */
import assert from "node:assert/strict"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

const exportDirectory = String(process.argv[2])

for (const platform of ["ios", "android"]) {
  const bundleDirectory = path.join(exportDirectory, "_expo", "static", "js", platform)
  const mapFileName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"))
  assert(mapFileName, `${bundleDirectory} has no source map`)

  const sourceMap = readFileSync(path.join(bundleDirectory, mapFileName), "utf8")
  const { sources } = JSON.parse(sourceMap) as { sources: string[] }
  assert(sources.includes("/app/App.tsx"), `the ${platform} source map does not list /app/App.tsx`)
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e)\//.test(source)),
    [],
  )
  console.log(`${platform}: ${sources.length} source files, none from dev/, test/ or e2e/`)
}
