// Serves the exported preview on the loopback interface. The port is the first argument.
const http = require('node:http');
const path = require('node:path');
const serveHandler = require('serve-handler');

const options = {
  public: path.join(__dirname, '../../dev/dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};

http
  .createServer((request, response) => serveHandler(request, response, options))
  .listen(Number(process.argv[2]), '127.0.0.1');
