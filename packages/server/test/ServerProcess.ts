import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

interface LogRecord {
  level: number;
  msg: string;
  port?: number;
}

/** A Node process that logs JSON lines. It inherits no setting from the environment. */
export class ServerProcess {
  readonly logRecords: LogRecord[] = [];
  /** Null if a signal terminated the process. */
  readonly exitCode: Promise<number | null>;
  errorOutput = '';
  private readonly child: ChildProcess;
  private readonly events = new EventEmitter();
  private hasExited = false;

  /** A path in `nodeArguments` is relative to the server package. */
  constructor(nodeArguments: string[], settings: NodeJS.ProcessEnv) {
    const child = spawn(process.execPath, nodeArguments, {
      cwd: PACKAGE_DIRECTORY,
      env: { ...getPostgresEnvironment(), ...settings },
    });
    this.child = child;
    createInterface(child.stdout).on('line', line => {
      // SIGKILL can truncate the last line.
      if (line.endsWith('}')) {
        this.logRecords.push(JSON.parse(line));
        this.events.emit('change');
      }
    });
    child.stderr.on('data', chunk => (this.errorOutput += chunk));
    this.exitCode = once(child, 'close').then(([exitCode]) => {
      this.hasExited = true;
      this.events.emit('change');
      return exitCode;
    });
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  getResidentMemoryMb(): number {
    // A minimal Linux system has no ps, and macOS has no /proc.
    const kibibytes =
      process.platform === 'linux'
        ? /VmRSS:\s+(\d+)/.exec(
            readFileSync(`/proc/${this.pid}/status`, 'utf8')
          )?.[1]
        : execFileSync('ps', ['-o', 'rss=', '-p', String(this.pid)]).toString();
    return Math.round((Number(kibibytes) * 1024) / 1e6);
  }

  /** Rejects if the process exits without logging `message`. */
  async waitForLogRecord(message: string): Promise<LogRecord> {
    while (true) {
      const record = this.logRecords.find(({ msg }) => msg === message);
      if (record) {
        return record;
      }
      if (this.hasExited) {
        throw new Error(
          `The process exited before it logged "${message}": ${this.errorOutput}`
        );
      }
      await once(this.events, 'change');
    }
  }

  async waitForHttpPort(): Promise<number> {
    return Number((await this.waitForLogRecord('Server is listening')).port);
  }

  async waitForTeltonikaPort(): Promise<number> {
    return Number(
      (await this.waitForLogRecord('Teltonika listener has started')).port
    );
  }

  setSuspended(isSuspended: boolean): void {
    this.child.kill(isSuspended ? 'SIGSTOP' : 'SIGCONT');
  }

  /** Resolves with the exit code. */
  sendSignal(signal: 'SIGKILL' | 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}

/** pg takes the parts that DATABASE_URL omits from these variables. */
function getPostgresEnvironment(): NodeJS.ProcessEnv {
  return Object.fromEntries(
    Object.entries(process.env).filter(([name]) =>
      /^(PG.+|USER|HOME)$/.test(name)
    )
  );
}
