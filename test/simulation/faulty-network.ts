/** A `fetch` that loses requests, loses replies and repeats requests, until `isReliable` is set. */
export class FaultyNetwork {
  isReliable = true;

  constructor(random) {
    this.random = random;
  }

  fetch = async (url, init) => {
    const fault = this.isReliable
      ? 'none'
      : this.random.pickItem(['none', 'none', 'none', 'none', 'lost_request', 'lost_reply', 'repeat']);
    if (fault === 'lost_reply' || fault === 'repeat') await (await fetch(url, init)).arrayBuffer();
    if (fault === 'lost_reply' || fault === 'lost_request') throw new TypeError(`Simulated ${fault}`);
    return fetch(url, init);
  };
}
