/** A socket whose server is the test. */
export class FakeWebSocket {
  static all = [];
  static get last() {
    return FakeWebSocket.all.at(-1);
  }

  sent = [];
  closed = false;

  constructor() {
    FakeWebSocket.all.push(this);
  }

  send(text) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.closed = true;
  }

  sentOfType(type) {
    return this.sent.filter((frame) => frame.type === type);
  }

  receive(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  accept() {
    this.onopen();
    this.receive({ type: 'ready' });
  }

  drop(code = 1006) {
    this.onclose({ code });
  }
}
