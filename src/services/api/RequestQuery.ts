import type { operations } from './schema.generated';

/** The query parameters of an operation, which the generated file gives no name. */
export type RequestQuery<OperationId extends keyof operations> = NonNullable<
  operations[OperationId]['parameters']['query']
>;
