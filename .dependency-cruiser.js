const TEST_FILE = "\\.test\\.tsx?$"

/** Forbids imports from the `app/` directories in `from` to those in `to`, except route types. */
function forbidLayerImports(from, to) {
  return {
    name: `layer-${from[0]}`,
    severity: "error",
    from: { path: `^app/(${from.join("|")})/`, pathNot: TEST_FILE },
    to: { path: `^app/(${to.join("|")})/`, pathNot: "^app/navigators/routes\\.ts$" },
  }
}

module.exports = {
  forbidden: [
    { name: "no-circular", severity: "error", from: {}, to: { circular: true } },
    {
      name: "no-dev-code-in-production",
      severity: "error",
      from: { path: "^(index\\.tsx|app/|modules/)", pathNot: TEST_FILE },
      to: { path: "^(dev|test|e2e)/" },
    },
    forbidLayerImports(["screens"], ["navigators"]),
    forbidLayerImports(["components"], ["navigators", "screens"]),
    forbidLayerImports(["queries"], ["navigators", "screens", "components"]),
    forbidLayerImports(
      ["services", "theme", "i18n", "config", "utils"],
      ["navigators", "screens", "components", "queries"],
    ),
  ],
  options: {
    exclude: { path: "node_modules|^dev/dist" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
  },
}
