import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { stopProcess } from '../../dev/scripts/lib/processes';
import { startServer, type DataEnvironment } from '../../dev/scripts/lib/server';

type TestServerOptions = { dataEnvironment: DataEnvironment; smtpUrl: string; corsOrigins: string[] };

/** A `cuspid-server serve` process. A restart keeps its port and its sign-ins. */
export class TestServer {
  readonly logLines: string[] = [];
  private readonly jwtSecret = randomBytes(32).toString('hex');
  private port = 0;
  private child: ChildProcess | undefined;

  constructor(private readonly options: TestServerOptions) {}

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    const { child, port } = await startServer({
      ...this.options,
      bindAddress: `127.0.0.1:${this.port}`,
      jwtSecret: this.jwtSecret,
      onLogLine: (line) => this.logLines.push(line),
    });
    this.child = child;
    this.port = port;
  }

  async stop(): Promise<void> {
    if (this.child) {
      await stopProcess(this.child);
    }
  }
}
