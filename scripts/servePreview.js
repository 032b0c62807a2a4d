// Serves the output of `npm run export:preview` on the loopback port given as the first argument.
const http = require("node:http");
const path = require("node:path");
const handleRequest = require("serve-handler");

const options = {
  public: path.resolve(__dirname, "../dev/dist"),
  rewrites: [{ source: "**", destination: "/index.html" }],
};

http
  .createServer((request, response) => handleRequest(request, response, options))
  .listen(Number(process.argv[2]), "127.0.0.1");
