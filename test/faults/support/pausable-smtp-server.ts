import { LoopbackSmtpServer } from '../../support/loopback-smtp-server';

/** While paused, it records each mail but withholds the reply, so the sending job stays in progress. */
export class PausableSmtpServer extends LoopbackSmtpServer {
  pauseReplies() {
    this.resumption = new Promise((resolve) => (this.resolveResumption = resolve));
  }

  resumeReplies() {
    this.resolveResumption?.();
  }

  async receiveMail(stream, session) {
    await super.receiveMail(stream, session);
    await this.resumption;
  }
}
