import { gzipSync } from "node:zlib";
import type { Request, Response } from "express";

/** A JSON response body that is serialized and compressed once, to be sent many times. */
export class SerializedBody<Body> {
  private readonly json: Buffer;
  private readonly gzippedJson: Buffer;

  constructor(readonly value: Body) {
    this.json = Buffer.from(JSON.stringify(value));
    this.gzippedJson = gzipSync(this.json);
  }

  send(request: Request, response: Response): void {
    response.type("json").vary("Accept-Encoding");
    if (request.acceptsEncodings("gzip")) {
      // The compression middleware skips a response that already has a Content-Encoding.
      response.set("Content-Encoding", "gzip").send(this.gzippedJson);
    } else {
      response.send(this.json);
    }
  }
}
