import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

const FROM_SERVER = ['message:new', 'message:read', 'session:update'];

/** Stands in for the app's socket. A test emits the server's events on it, and can lose replies. */
export class InProcessLink extends EventEmitter {
  asked = [];
  losesReplies = false;
  #messages = new Map();

  constructor(readonly memberId) {
    super();
  }

  open = ({ connected, heard }) => {
    this.on('connect', connected);
    for (const name of FROM_SERVER) this.on(name, (payload) => heard(name, payload));
    return {
      ask: (name, body) => this.#answer(name, body),
      close: () => this.removeAllListeners(),
    };
  };

  /** Announces a message unless its `localId` has been seen, as the server does. */
  deliver({ localId = randomUUID(), senderId = this.memberId, recipientId = this.memberId, text }) {
    if (!this.#messages.has(localId)) {
      const stamp = {
        id: randomUUID(),
        position: this.#messages.size + 1,
        sentAt: new Date().toISOString(),
      };
      const message = {
        ...stamp,
        localId,
        senderId,
        recipientId,
        text,
        image: null,
        removed: false,
        readAt: null,
      };
      this.#messages.set(localId, message);
      if (!this.losesReplies) this.emit('message:new', message);
    }
    return this.#messages.get(localId);
  }

  async #answer(name, body) {
    this.asked.push({ name, ...body });
    const reply = name === 'message:send' ? this.deliver(body) : {};
    if (this.losesReplies) throw new Error('No answer');
    return { ok: true, reply };
  }
}
