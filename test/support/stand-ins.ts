/** Keeps each mail in `sentMails`. */
export class RecordingMailer {
  sentMails = [];

  async sendMail(mail) {
    this.sentMails.push(mail);
  }
}

/** Returns `reading` for every photo, or rejects with it when it is an error. */
export class FixedReceiptReader {
  reading = {
    vendor_text: 'Supply Depot',
    lines: [{ description: '1/2in PEX elbow', qty: 4, unit_cost: 1.25 }],
  };

  /** The files of the latest call. */
  files = [];

  async readReceipt(files) {
    this.files = files;
    if (this.reading instanceof Error) throw this.reading;
    return this.reading;
  }
}
