import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@gingham/contract';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

export interface RequestOrigin {
  /** The client's IPv4 address or IPv6 /64 prefix: one subscriber controls a whole /64. */
  network: string;
  language: Language;
}

function getClientNetwork(ip = ''): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export function getRequestLanguage(request: Request): Language {
  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === acceptedLanguage) ?? DEFAULT_LANGUAGE;
}

export const Origin = createParamDecorator(
  (_data: unknown, context: ExecutionContext): RequestOrigin => {
    const request = context.switchToHttp().getRequest<Request>();
    return { network: getClientNetwork(request.ip), language: getRequestLanguage(request) };
  },
);
