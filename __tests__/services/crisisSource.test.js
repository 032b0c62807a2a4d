import { once } from "node:events";
import { createServer } from "node:http";
import { createCrisisSource } from "../../services/crisisSource";

// The React Native build of axios needs a native XMLHttpRequest; its Node build reaches the server.
jest.mock("axios", () => {
  const axios = jest.requireActual(`${process.cwd()}/node_modules/axios/dist/node/axios.cjs`);
  return axios.create({ adapter: "http", proxy: false });
});

const RECORD = { country: "GB", number: "116 123", label: "Samaritans" };
let server;

/** Starts a loopback server and returns a source for it, with the `requests` that it receives. */
async function startServer(respond) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    requests,
    source: createCrisisSource(`http://127.0.0.1:${server.address().port}/lines`),
  };
}

function replyWith(body, status = 200) {
  return (response) => response.writeHead(status).end(JSON.stringify(body));
}

beforeEach(() => jest.useRealTimers());

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test("get resolves to country, number and label only", async () => {
  const { source } = await startServer(replyWith({ ...RECORD, website: "example.org" }));

  await expect(source.get("GB")).resolves.toEqual(RECORD);
});

test("get sends only the country code", async () => {
  const { source, requests } = await startServer(replyWith(RECORD));

  await source.get("GB");

  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual(["GET /lines?country=GB"]);
  expect(Object.keys(requests[0].headers).sort()).toEqual([
    "accept",
    "accept-encoding",
    "connection",
    "host",
    "user-agent",
  ]);
});

test.each([403, 500])("get rejects status %i", async (status) => {
  const { source } = await startServer(replyWith(RECORD, status));

  await expect(source.get("GB")).rejects.toThrow(`status code ${status}`);
});

test("get rejects a body that is not JSON", async () => {
  const { source } = await startServer((response) => response.end("<html>Sign in</html>"));

  await expect(source.get("GB")).rejects.toThrow("expected object");
});

test.each(["12", "1234567890123456", "call us", "*21*123#", 116123, undefined])(
  "get rejects the number %p",
  async (number) => {
    const { source } = await startServer(replyWith({ ...RECORD, number }));

    await expect(source.get("GB")).rejects.toMatchObject({ issues: [{ path: ["number"] }] });
  },
);

test("get rejects the record of another country", async () => {
  const { source } = await startServer(replyWith({ ...RECORD, country: "IE" }));

  await expect(source.get("GB")).rejects.toThrow("Unexpected country IE in the reply; expected GB");
});

test("get aborts an unfinished reply at the 5 s deadline", async () => {
  const { source } = await startServer((response) => response.write("{"));
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const result = source.get("GB").catch((error) => error.code);
  await once(server, "request");

  await jest.advanceTimersByTimeAsync(5000);

  await expect(result).resolves.toBe("ERR_CANCELED");
});

test("without an address, the source is unconfigured and get rejects", async () => {
  const source = createCrisisSource(undefined);

  expect(source.isConfigured).toBe(false);
  await expect(source.get("GB")).rejects.toThrow("lookupUrl is not configured");
});
