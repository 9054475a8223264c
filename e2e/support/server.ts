import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import sirv from "sirv";

const WEB_EXPORT_DIRECTORY = join(__dirname, "../../dev/dist-web");

/** Serves the output of `npm run export:web` on a free loopback port. */
export async function startServer() {
  const server = createServer(sirv(WEB_EXPORT_DIRECTORY, { single: true, dotfiles: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
