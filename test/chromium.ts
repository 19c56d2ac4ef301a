import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

/** Playwright launch options for the system's Chromium, which then resolves only loopback. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-gpu",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    ],
  };
}
