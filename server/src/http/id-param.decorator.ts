import { idSchema } from '@gingham/contract';
import { Param } from '@nestjs/common';

/** A path parameter that must be a UUID. */
export function IdParam(name: string): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
