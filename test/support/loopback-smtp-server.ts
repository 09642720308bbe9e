import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a loopback port. It keeps its port across `stop` and `start`. */
export class LoopbackSmtpServer {
  /** Includes the refused mails. `to` lists the envelope's recipients. */
  sentMails = [];
  /** Whether to refuse each mail with a reply that quotes its link, as a spam filter can. */
  isRefusing = false;
  port = 0;

  /** `options` are those of `SMTPServer`. Without any, it offers neither TLS nor a login. */
  constructor(options = {}) {
    this.options = options;
  }

  async receiveMail(stream, { envelope }) {
    const [headers, ...paragraphs] = (await readText(stream)).split('\r\n\r\n');
    // Removes the soft line breaks of the quoted-printable encoding.
    const text = paragraphs.join('\r\n\r\n').replaceAll('=\r\n', '');
    this.sentMails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), headers, text });
    if (this.isRefusing) throw new Error(`Blocked URL ${text.match(/^http\S+/m)}`);
  }

  async start() {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, session, callback) =>
        this.receiveMail(stream, session).then(() => callback(), callback),
      ...this.options,
    });
    // A client that aborts the TLS handshake is reported as an error of the server.
    this.server.on('error', () => undefined);
    await new Promise((resolve) => this.server.listen(this.port, '127.0.0.1', resolve));
    this.port = this.server.server.address().port;
  }

  stop() {
    return new Promise((resolve) => this.server.close(resolve));
  }
}

/** Returns an `SMTPServer` handler, such as `onMailFrom`, that replies with `responseCode` and `text`. */
export function createRefusingHandler(responseCode, text) {
  return (_input, _session, callback) => callback(Object.assign(new Error(text), { responseCode }));
}
