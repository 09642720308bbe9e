/** The phone stops waiting for a reply after this much simulated time. */
export const REPLY_TIMEOUT_MS = 60_000;
/** A request can still reach the server this long after it was sent. */
export const MAX_REQUEST_DELAY_MS = 5 * 60_000;

const DUPLICATION_PROBABILITY = 0.1;
const DELAY_PROBABILITY = 0.02;
/** Small pages make cursors stop inside a version, with other phones' writes between the pages. */
const PAGE_SIZES = [2, 10, 40, 200, 10_000];

/**
 * Holds every request and reply until `deliverMessage` picks it, so the seed alone decides their order. A message
 * is a request until it has a `reply`, and has a `caller` while its phone is waiting for it.
 */
export class FaultyNetwork {
  isReliable = true;
  messages = [];

  constructor({ random, clock, trace, onServerReply }) {
    Object.assign(this, { random, clock, trace, onServerReply });
    this.lossProbability = random.pickItem([0.02, 0.05, 0.1]);
  }

  /** The `fetch` of `phone`. */
  sendRequest(phone, url, { method, headers, body }) {
    const sentAtMs = this.clock.now().getTime();
    return new Promise((resolve, reject) => {
      this.messages.push({
        phone,
        memberId: phone.member.id,
        url: new URL(url),
        init: { method, headers: { ...headers, 'accept-encoding': 'identity' }, body },
        sentAtMs,
        dueAtMs: sentAtMs,
        caller: { resolve, reject },
      });
    });
  }

  hasWaitingCaller(phone) {
    return this.messages.some((message) => message.phone === phone && message.caller);
  }

  /** Fails the calls that `phone` is waiting for. Their requests may still reach the server. */
  disconnectPhone(phone) {
    for (const message of this.messages) if (message.phone === phone) this.rejectCaller(message);
  }

  expireMessages() {
    const nowMs = this.clock.now().getTime();
    for (const message of this.messages) {
      if (message.caller && nowMs - message.sentAtMs > REPLY_TIMEOUT_MS) {
        this.recordEvent('timeout', message);
        this.rejectCaller(message);
      }
    }
    this.messages = this.messages.filter(
      ({ caller, reply, sentAtMs }) => caller || (!reply && nowMs - sentAtMs <= MAX_REQUEST_DELAY_MS),
    );
  }

  /** Delivers, loses or delays one due message, if there is any. */
  async deliverMessage() {
    const nowMs = this.clock.now().getTime();
    const dueMessages = this.messages.filter(({ dueAtMs }) => this.isReliable || dueAtMs <= nowMs);
    if (dueMessages.length === 0) return;
    const message = this.random.pickItem(dueMessages);
    const direction = message.reply ? 'reply' : 'request';
    this.messages = this.messages.filter((other) => other !== message);

    if (this.shouldInjectFault(this.lossProbability)) {
      this.recordEvent(`lost_${direction}`, message);
      this.rejectCaller(message);
    } else if (this.shouldInjectFault(DELAY_PROBABILITY)) {
      this.recordEvent(`delayed_${direction}`, message);
      this.delayMessage(message);
    } else if (message.reply) {
      this.recordEvent('reply', message);
      message.caller?.resolve(Response.json(message.reply.body, { status: message.reply.status }));
    } else {
      await this.deliverRequest(message);
    }
  }

  async deliverRequest(message) {
    if (message.init.method === 'POST' && this.shouldInjectFault(DUPLICATION_PROBABILITY)) {
      this.recordEvent('repeated_request', message);
      this.delayMessage({ ...message, caller: undefined });
    }
    const url = new URL(message.url);
    if (['/sync/pull', '/sync/catalog'].includes(url.pathname) && !this.isReliable) {
      url.searchParams.set('limit', this.random.pickItem(PAGE_SIZES));
    }
    const response = await fetch(url, message.init);
    const reply = { status: response.status, body: await response.json() };
    this.recordEvent(message.caller ? 'request' : 'late_request', message, reply.status);
    await this.onServerReply({ path: url.pathname, memberId: message.memberId, ...reply });
    if (message.caller) this.messages.push({ ...message, reply });
  }

  delayMessage(message) {
    const delayMs = this.random.pickItem([5000, 20_000, 70_000, 150_000]);
    this.messages.push({ ...message, dueAtMs: this.clock.now().getTime() + delayMs });
  }

  rejectCaller(message) {
    message.caller?.reject(new TypeError('Network request failed'));
    message.caller = undefined;
  }

  shouldInjectFault(probability) {
    return !this.isReliable && this.random.nextBoolean(probability);
  }

  recordEvent(eventName, { phone, url }, ...details) {
    this.trace.recordEvent(eventName, phone.name, url.pathname, ...details);
  }
}
