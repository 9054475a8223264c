import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import sirv from "sirv";

const WEB_EXPORT_DIRECTORY = join(__dirname, "../../dev/dist-web");

/** Serves the output of `npm run export:web` on a free loopback port. */
export async function startServer() {
  const serveFile = sirv(WEB_EXPORT_DIRECTORY, { single: true, dotfiles: true });
  const server = createServer((request, response) => {
    // The export has no icon, and Chromium logs a 404 as an error.
    if (request.url === "/favicon.ico") response.writeHead(204).end();
    else serveFile(request, response);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
