import concurrently from "concurrently";
import { existsSync } from "node:fs";

const PREVIEW_PORT = 8082;

if (!existsSync("server/node_modules")) {
  console.error("server/node_modules is missing. Run: npm ci --prefix server");
  process.exit(1);
}

if (existsSync("server/.env")) process.loadEnvFile("server/.env");

const { result } = concurrently(
  [
    { name: "server", command: "node dev/main.ts", cwd: "server" },
    { name: "phone", command: "expo start --dev-client" },
    {
      name: "preview",
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      cwd: "dev",
      env: {
        EXPO_PUBLIC_SCENARIO: process.env.SCENARIO ?? "",
        EXPO_PUBLIC_API_URL: `http://localhost:${process.env.PORT ?? 3000}`,
      },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

result.catch(() => (process.exitCode = 1));
