import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command in this terminal, and throws if it fails. */
export async function run(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env }, ...options });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`"${command} ${args.join(' ')}" failed.`);
}

/** Runs a command's body. A failure prints its sentence, not a stack. */
export async function asCommand(body) {
  try {
    await body(process.argv.slice(2));
  } catch (error) {
    console.error(
      error.syscall?.includes('spawn') ? `Install ${error.path} first: it is not on PATH.` : error.message,
    );
    process.exit(1);
  }
}
