import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, open, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export type ServerProcess = {
  url: string;
  pid: number | undefined;
  readLog: () => Promise<string>;
  /** Resolves to the exit code, which is null when the signal ended the process. */
  kill: (signal: NodeJS.Signals) => Promise<number | null>;
  /** Kills the process if it is running, and deletes its log. */
  dispose: () => Promise<void>;
};

/** Runs `entryPath` on a free loopback port with its output in a file, and waits for its URL. */
export async function startServerProcess(
  entryPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const logDirectory = await mkdtemp(path.join(tmpdir(), "lake-day-"));
  const logPath = path.join(logDirectory, "server.log");
  const logFile = await open(logPath, "a");
  const child = spawn(process.execPath, [entryPath], {
    env: { PORT: "0", ...environment },
    stdio: ["ignore", logFile.fd, logFile.fd],
  });
  const exited = once(child, "exit");
  await logFile.close();

  const readLog = () => readFile(logPath, "utf8");

  async function killProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  async function disposeProcess() {
    await killProcess("SIGKILL");
    await rm(logDirectory, { recursive: true });
  }

  while (child.exitCode === null && child.signalCode === null) {
    const url = /"url":"([^"]+)"/.exec(await readLog())?.[1];
    if (url) return { url, pid: child.pid, readLog, kill: killProcess, dispose: disposeProcess };
    await sleep(100);
  }
  throw new Error(`${entryPath} exited before listening: ${await readLog()}`);
}
