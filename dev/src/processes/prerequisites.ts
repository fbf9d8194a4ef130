import which from 'which';

/** Returns the path of the first of `commands` on PATH. Throws an error that names `prerequisite` if there is none. */
export function findExecutable(commands: string[], prerequisite: string): string {
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`Missing prerequisite: ${prerequisite}. Not found on PATH: ${commands.join(', ')}.`);
}

export function findChromium(): string {
  const commands = ['chromium', 'chromium-browser', 'google-chrome'];
  return process.env.CHROMIUM_PATH ?? findExecutable(commands, 'Chromium (or set CHROMIUM_PATH)');
}
