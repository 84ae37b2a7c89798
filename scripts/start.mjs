import { createServer } from "node:http";
import { buildWeb, installPackages } from "./tasks.mjs";

// A browser ties the journal to the port: on another one it would look empty.
const PORT = 8642;

function explain(error) {
  console.error(
    error.code === "EADDRINUSE"
      ? `Port ${PORT} is taken. Your journal is tied to this port, so stop the program that is using it and start again.`
      : error.message,
  );
  process.exit(1);
}

async function serve() {
  installPackages();
  buildWeb();
  const { default: sirv } = await import("sirv");
  handleRequest = sirv("dist", { dev: true });
  console.log(`\nYour journal is at http://localhost:${PORT}`);
}

let handleRequest = (_request, response) =>
  response.writeHead(503, { refresh: "1" }).end("Starting…");

// The port is taken first, so that a clash is reported before the build.
createServer((request, response) => handleRequest(request, response))
  .on("error", explain)
  .listen(PORT, "127.0.0.1", serve);
