const { defineConfig, globalIgnores } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const prettierConfig = require("eslint-config-prettier/flat")

const iconIndexImport = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import from lucide-react-native/icons/<name>: the index adds 2 MB to the bundle.",
}
const unwrappedComponentImports = {
  name: "react-native",
  importNames: ["Alert", "Button", "Pressable", "SafeAreaView", "Text", "TextInput"],
  allowTypeImports: true,
  message: "Use the themed equivalent in @/components.",
}

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "test-results", "app/services/api/schema.ts"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript already checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
      "no-restricted-imports": ["error", { paths: [iconIndexImport, unwrappedComponentImports] }],
    },
    settings: { "import/internal-regex": "^@(test)?/" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["app/components/{Sheet,Text,TextField,Touchable}.tsx", "**/CodeField.tsx"],
    rules: { "no-restricted-imports": ["error", { paths: [iconIndexImport] }] },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
])
