/** As much of React Native's XMLHttpRequest as axios uses, over Node's fetch. */
export class XMLHttpRequest extends EventTarget {
  /** A test replaces this to lose requests or replies. */
  static transport = fetch;

  upload = new EventTarget();
  onloadend = null;
  status = 0;
  timeout = 0;
  #request = { headers: {} };
  #cancel = new AbortController();
  #replyHeaders = [];

  open(method, url) {
    Object.assign(this.#request, { method, url });
  }

  setRequestHeader(name, value) {
    // The phone adds the boundary to this header, and fetch does so only if it writes it itself.
    if (value !== 'multipart/form-data') this.#request.headers[name] = value;
  }

  getAllResponseHeaders() {
    return this.#replyHeaders.map(([name, value]) => `${name}: ${value}`).join('\r\n');
  }

  dispatchEvent(event) {
    this[`on${event.type}`]?.(event);
    return super.dispatchEvent(event);
  }

  abort() {
    this.#cancel.abort('abort');
  }

  async send(body) {
    const { signal } = this.#cancel;
    const timer = this.timeout && setTimeout(() => this.#cancel.abort('timeout'), this.timeout);
    try {
      const response = await XMLHttpRequest.transport(this.#request.url, {
        ...this.#request,
        body,
        signal,
      });
      this.response = this.responseText = await response.text();
      this.status = response.status;
      this.#replyHeaders = [...response.headers];
    } catch {
      this.dispatchEvent(new Event(signal.reason ?? 'error'));
    }
    clearTimeout(timer);
    this.dispatchEvent(new Event('loadend'));
  }
}
