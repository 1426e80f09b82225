import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { json, type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type { Observable } from 'rxjs';
import { Failure } from './failures';

const DEFAULT_LIMIT_BYTES = 16 * 1024;
const MAX_DEPTH = 64;
const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');

/** The most bytes that a call's body may have, in place of the default. */
export const BodyLimit = Reflector.createDecorator<number>();

// Checked before parsing, which would take seconds over megabytes of brackets.
function nestsTooDeep(text: Buffer): boolean {
  let depth = 0;
  for (let at = 0; at < text.length; at++) {
    const byte = text[at];
    if (byte === QUOTE) {
      for (at++; at < text.length && text[at] !== QUOTE; at++) if (text[at] === BACKSLASH) at++;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH) return true;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      depth--;
    }
  }
  return false;
}

function verify(_request: unknown, _response: unknown, text: Buffer, charset: string): void {
  if (charset !== 'utf-8' || nestsTooDeep(text)) throw new Error('Not plain UTF-8 JSON.');
}

/** Reads a JSON body. Interceptors run after guards, so nothing is read for a caller who is turned away. */
export class JsonBodyInterceptor implements NestInterceptor {
  private readonly reflector = new Reflector();

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    const limit = this.reflector.get(BodyLimit, context.getHandler()) ?? DEFAULT_LIMIT_BYTES;
    // The parser would wait for the whole of an oversized body before refusing it.
    if (Number(request.headers['content-length']) > limit) throw new Failure('too_large');
    try {
      await promisify(json({ limit, verify }))(request, http.getResponse<Response>());
    } catch (error) {
      throw new Failure((error as { status?: number }).status === 413 ? 'too_large' : 'invalid_request');
    }
    return next.handle();
  }
}
