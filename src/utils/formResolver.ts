// Not the zod resolver, which brings all of zod 4 with it.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';

import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

export const resolverFor = <Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Typed>
): Resolver<Typed, unknown, Parsed> => standardSchemaResolver<Typed, unknown, Parsed>(schema);
