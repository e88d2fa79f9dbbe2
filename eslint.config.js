const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const tseslint = require("typescript-eslint");

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "ios", "android", "src/api/generated"]),
  expoConfig,
  {
    // TypeScript already checks these, and they parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.ts", "{src,dev,plugins,scripts,bench}/**/*.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked.map(({ rules = {} }) => ({ rules }))],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            {
              target: ["./src", "./index.ts"],
              from: ["./dev", "./tests", "./e2e", "./bench", "./scripts", "./server"],
              message: "Production code imports only src/ and assets/.",
            },
            {
              target: "./src/ui",
              from: "./src",
              except: ["./ui", "./format.ts", "./services/context.ts"],
              message: "src/ui imports no feature.",
            },
            { target: "./src/!(app)/**", from: "./src/app", message: "Nothing imports a route." },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["./*", "../*"], message: "Import through the @/ alias." }] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: "src/ has no web branch. The dev entry passes stand-ins as Services.",
        },
      ],
    },
  },
]);
