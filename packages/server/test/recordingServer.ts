import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnPort } from '../src/services/network';

/** Starts an HTTP server on loopback that records each request, and answers it with `sendResponse(response, request)`. */
export async function startRecordingServer() {
  const httpServer = createServer(async (incomingMessage, response) => {
    const { method, url, headers } = incomingMessage;
    const request = { method, url, headers, body: await text(incomingMessage) };
    recordingServer.requests.push(request);
    recordingServer.sendResponse(response, request);
  });
  const recordingServer = {
    url: `http://127.0.0.1:${await listenOnPort(httpServer, 0, '127.0.0.1')}`,
    requests: [],
    sendResponse: (response, _request) => response.end(),
    setResponse(status, body = {}, headers = {}) {
      recordingServer.sendResponse = response =>
        response.writeHead(status, headers).end(JSON.stringify(body));
    },
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
  return recordingServer;
}
