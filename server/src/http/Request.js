import { IncomingMessage } from 'node:http';

/**
 * Node hands every request that offers an upgrade to the socket's listener. Java's client and
 * `curl --http2` offer one with ordinary calls, so only a WebSocket's is taken up.
 */
export class Request extends IncomingMessage {
  get upgrade() {
    return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === 'websocket';
  }

  set upgrade(offered) {
    this.offersUpgrade = offered;
  }
}
