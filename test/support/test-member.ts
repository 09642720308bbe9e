import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse battery';

/** Calls the HTTP API as one member. It signs in on first use, and again after its JWT expires. */
export class TestMember {
  constructor(server, { id, email }) {
    Object.assign(this, { server, id, email });
  }

  async getToken() {
    const nowMs = this.server.clock.now().getTime();
    if (!this.token || nowMs - this.signedInAtMs > 10 * 60_000) {
      this.signedInAtMs = nowMs;
      this.token = this.server.app
        .inject({ method: 'POST', url: '/session', body: { email: this.email, password: TEST_PASSWORD } })
        .then((response) => response.json().token);
    }
    return this.token;
  }

  /** Returns the `Caller` that the `Database` methods take. */
  async getCaller() {
    return this.server.app.jwt.decode(await this.getToken());
  }

  /** Returns fastify's injected response. */
  async request(method, url, body) {
    return this.server.app.inject({
      method,
      url,
      body,
      headers: { authorization: `Bearer ${await this.getToken()}` },
    });
  }

  /** Pushes the commands, giving each a `client_id` and `occurred_at` unless it has them. Returns the results. */
  async pushCommands(commands, envelope = {}) {
    const now = this.server.clock.now().toISOString();
    const response = await this.request('POST', '/sync/push', {
      sent_at: now,
      commands: commands.map((command) => ({ client_id: randomUUID(), occurred_at: now, ...command })),
      ...envelope,
    });
    if (response.statusCode !== 200)
      throw new Error(`Push returned ${response.statusCode}: ${response.body}`);
    return response.json().results;
  }

  async pushCommand(command, envelope) {
    return (await this.pushCommands([command], envelope))[0];
  }

  /** Pushes a command that must apply, and returns its `client_id`. */
  async applyCommand(command) {
    const result = await this.pushCommand(command);
    if (result.status !== 'applied')
      throw new Error(`${command.kind} was ${result.status}: ${result.reason}`);
    return result.client_id;
  }

  async pullPage(since = '') {
    return (await this.request('GET', `/sync/pull?since=${since}`)).json();
  }
}
